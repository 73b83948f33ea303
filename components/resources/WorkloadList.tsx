import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { ContentColumn } from '@/components/layout/ContentColumn';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { countWorkingDays } from '@/core/calendar/workCalendar';
import { computeWorkloads } from '@/core/schedule/workload';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useOverlay } from '@/hooks/useOverlay';

import { ResourceSheet } from './ResourceSheet';
import { WorkloadCard } from './WorkloadCard';

/** Page width per strip cell. After margins and gaps, a cell is at least about 6 points wide. */
const PAGE_WIDTH_PER_CELL = 10;

interface WorkloadListProps {
  /** Scrolls with the list. */
  readonly header?: ReactNode;
  readonly bottomInset?: number;
  readonly onOpenTask: (taskId: string) => void;
}

/** The resources of the open project. */
export function WorkloadList({
  header,
  bottomInset = 0,
  onOpenTask,
}: WorkloadListProps): ReactNode {
  const { t } = useTranslation();
  const { project, schedule } = useOpenProject();
  const { showSheet } = useOverlay();
  const { formatDateRange } = useFormatter(project.dateFormat);
  const pageWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const maxCellCount = Math.floor(pageWidth / PAGE_WIDTH_PER_CELL);
  const daysPerCell = Math.ceil(countWorkingDays(schedule.calendar, schedule.range) / maxCellCount);
  const addAction = { label: t('resources.add'), onPress: () => showSheet(<ResourceSheet />) };

  if (project.resources.length === 0) {
    return (
      <ScrollBody contentStyle={{ marginBottom: bottomInset }}>
        {header}
        <Card>
          <EmptyState
            icon="group-add"
            title={t('resources.emptyTitle')}
            message={t('resources.emptyMessage')}
          >
            <Button icon="add" {...addAction} />
          </EmptyState>
        </Card>
      </ScrollBody>
    );
  }

  return (
    <FlatList
      data={computeWorkloads(schedule, maxCellCount)}
      keyExtractor={({ resource }) => resource.id}
      alwaysBounceVertical={false}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      ListHeaderComponent={
        <ContentColumn style={styles.header}>
          {header}
          <Section label={t('resources.workload')} detail={formatDateRange(schedule.range)}>
            {null}
          </Section>
        </ContentColumn>
      }
      renderItem={({ item }) => (
        <ContentColumn style={styles.item}>
          <WorkloadCard workload={item} onOpenTask={onOpenTask} />
        </ContentColumn>
      )}
      ListFooterComponent={
        <ContentColumn style={styles.footer}>
          <AddButton {...addAction} />
          <Text variant="caption" color="foregroundSubtle" style={styles.legend}>
            {t('resources.stripScale', { count: daysPerCell })}
          </Text>
        </ContentColumn>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  item: { paddingBottom: 10 },
  footer: { gap: SPACING.md },
  legend: { paddingHorizontal: SPACING.xs },
});
