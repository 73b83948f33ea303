import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ContentColumn } from '@/components/layout/ContentColumn';
import { Sheet } from '@/components/overlay/Sheet';
import { describeTask } from '@/components/task/taskOptions';
import { Card } from '@/components/ui/Card';
import { ColorMark } from '@/components/ui/ColorMark';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { findOverlappingTasks } from '@/core/schedule/overlaps';
import type { Workload } from '@/core/schedule/workload';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import { joinDetails } from '@/utils/joinDetails';

import { useWorkloadText } from './useWorkloadText';

interface ResourceTasksSheetProps {
  readonly workload: Workload;
  readonly onOpenTask: (taskId: string) => void;
}

export function ResourceTasksSheet({ workload, onOpenTask }: ResourceTasksSheetProps): ReactNode {
  const { t } = useTranslation();
  const { project, schedule } = useProjectSnapshot();
  const formatter = useFormatter(project.dateFormat);
  const closeSheet = useCloseSheet();
  const { summary, warning } = useWorkloadText(workload);
  const overlappingIndices = findOverlappingTasks(schedule, workload.taskIndices);

  function openTask(taskId: string): void {
    closeSheet();
    onOpenTask(taskId);
  }

  function renderTask(taskIndex: number): ReactElement {
    const { id, name, color } = project.tasks[taskIndex];
    const isOverlapping = overlappingIndices.has(taskIndex);
    return (
      <ListRow
        leading={<ColorMark color={color} />}
        title={name}
        subtitle={joinDetails([
          describeTask(schedule, taskIndex, formatter),
          isOverlapping && t('resources.overbooked'),
        ])}
        trailing={isOverlapping && <Icon name="error" size={18} color="statusError" />}
        onPress={() => openTask(id)}
      />
    );
  }

  return (
    <Sheet
      title={workload.resource.name}
      subtitle={joinDetails([summary, warning])}
      isScrollable={false}
    >
      <ContentColumn style={styles.body}>
        <Card style={styles.card}>
          <FlatList
            data={workload.taskIndices}
            keyExtractor={String}
            alwaysBounceVertical={false}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <Text variant="secondary" color="foregroundSubtle" isCentered style={styles.empty}>
                {t('resources.noTasksHint')}
              </Text>
            }
            renderItem={({ item }) => renderTask(item)}
          />
        </Card>
      </ContentColumn>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  card: { flexShrink: 1 },
  empty: { padding: SPACING.xl },
});
