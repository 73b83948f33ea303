import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatisticCard } from '@/components/ui/StatisticCard';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { countWorkingDays } from '@/core/calendar/workCalendar';
import { getBaselineEnd } from '@/core/schedule/baseline';
import type { ProjectOverview } from '@/core/schedule/overview';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { Schedule } from '@/types/schedule.types';

import { describeVariance } from './describeVariance';

interface OverviewSummaryProps {
  readonly schedule: Schedule;
  readonly overview: ProjectOverview;
}

export function OverviewSummary({ schedule, overview }: OverviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const { calendar, range } = schedule;
  const overdueCount = overview.overdueIndices.length;
  const remainingRange = { start: Math.max(today, range.start), end: range.end };
  const remainingDayCount = today > range.end ? 0 : countWorkingDays(calendar, remainingRange);
  return (
    <View style={styles.summary}>
      <EndDateCard schedule={schedule} overview={overview} />
      <View style={styles.statistics}>
        <StatisticCard
          value={`${formatNumber(overview.doneLeafCount)}/${formatNumber(overview.leafCount)}`}
          label={t('overview.tasksDone')}
        />
        <StatisticCard
          value={formatNumber(overdueCount)}
          label={t('fields.statuses.overdue')}
          color={overdueCount > 0 ? 'statusError' : undefined}
        />
        <StatisticCard value={formatNumber(remainingDayCount)} label={t('overview.daysLeft')} />
      </View>
    </View>
  );
}

function EndDateCard({ schedule: { project }, overview }: OverviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter(project.dateFormat);
  const baselineEnd = getBaselineEnd(project);
  return (
    <Card isPadded>
      <Text variant="caption" color="foregroundSubtle">
        {t('overview.endDate')}
      </Text>
      <View style={styles.endRow}>
        <Text variant="pageTitle">{formatDate(overview.end)}</Text>
        {overview.varianceDays !== null && (
          <Badge {...describeVariance(overview.varianceDays, t)} />
        )}
      </View>
      {baselineEnd !== null && (
        <Text variant="caption" color="foregroundSubtle">
          {t('overview.baselineEnd', { date: formatDate(baselineEnd) })}
        </Text>
      )}
      <View style={styles.progressRow}>
        <ProgressBar
          percent={overview.percentDone}
          label={t('fields.names.percentDone')}
          style={styles.progressBar}
        />
        <Text variant="control">{formatPercent(overview.percentDone)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingTop: SPACING.xs },
  statistics: { flexDirection: 'row', gap: SPACING.sm },
  endRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: SPACING.md },
  progressBar: { flex: 1 },
});
