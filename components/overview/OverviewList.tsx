import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Section } from '@/components/layout/Section';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { SIZES, SPACING } from '@/constants/theme';
import { computeOverview } from '@/core/schedule/overview';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { Schedule } from '@/types/schedule.types';

import { CardSegment } from './CardSegment';
import { OverviewRow } from './OverviewRow';
import { buildOverviewSections, type OverviewSection, type SectionKey } from './overviewSections';
import { OverviewSummary } from './OverviewSummary';

/** Enough for all four shortened sections with their headers and footers. */
const INITIAL_CELL_COUNT = 32;

interface OverviewListProps {
  readonly schedule: Schedule;
  readonly onSelectTask: (taskId: string) => void;
}

export function OverviewList({ schedule, onSelectTask }: OverviewListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const [expandedKeys, setExpandedKeys] = useState<readonly SectionKey[]>([]);
  const overview = computeOverview(schedule, today);

  function renderHeader({ key, taskCount }: OverviewSection): ReactElement {
    const isEmpty = taskCount === 0 && (key === 'nextMilestones' || key === 'upcoming');
    return (
      <Section
        label={t(`overview.sections.${key}`)}
        detail={isEmpty ? undefined : formatNumber(taskCount)}
        style={[styles.header, !isEmpty && styles.headerAboveRows]}
      >
        {isEmpty && (
          <Card isPadded>
            <Text variant="secondary" color="foregroundSubtle">
              {t(`overview.emptySections.${key}`)}
            </Text>
          </Card>
        )}
      </Section>
    );
  }

  function renderFooter({ key, data, taskCount }: OverviewSection): ReactElement | null {
    if (data.length === taskCount) return null;
    return (
      <CardSegment isFirst={false} isLast>
        <ActionRow
          icon="expand-more"
          label={t('overview.showAll')}
          onPress={() => setExpandedKeys([...expandedKeys, key])}
        />
      </CardSegment>
    );
  }

  return (
    <SectionList<number, OverviewSection>
      sections={buildOverviewSections(overview, expandedKeys)}
      keyExtractor={String}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      ListHeaderComponent={<OverviewSummary schedule={schedule} overview={overview} />}
      renderSectionHeader={({ section }) => renderHeader(section)}
      renderSectionFooter={({ section }) => renderFooter(section)}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.taskCount - 1}>
          <OverviewRow
            schedule={schedule}
            taskIndex={item}
            sectionKey={section.key}
            onSelectTask={onSelectTask}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SIZES.pageGutter,
  },
  header: { paddingTop: 20 },
  headerAboveRows: { paddingBottom: SPACING.sm },
});
