import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Workload } from '@/core/schedule/workload';
import { useOverlay } from '@/hooks/useOverlay';
import { joinDetails } from '@/utils/joinDetails';

import { LoadStrip } from './LoadStrip';
import { ResourceActionSheet } from './ResourceActionSheet';
import { ResourceAvatar } from './ResourceAvatar';
import { ResourceTasksSheet } from './ResourceTasksSheet';
import { useWorkloadText } from './useWorkloadText';

interface WorkloadCardProps {
  readonly workload: Workload;
  readonly onOpenTask: (taskId: string) => void;
}

export function WorkloadCard({ workload, onOpenTask }: WorkloadCardProps): ReactNode {
  const { resource, strip } = workload;
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { summary, warning } = useWorkloadText(workload);
  return (
    <Card>
      <Touchable
        label={resource.name}
        aria-valuetext={joinDetails([summary, warning])}
        onPress={() =>
          showSheet(<ResourceTasksSheet workload={workload} onOpenTask={onOpenTask} />)
        }
        style={styles.content}
      >
        <View style={styles.header}>
          <ResourceAvatar resource={resource} />
          <View style={styles.details}>
            <View style={styles.text}>
              <Text variant="rowTitle" numberOfLines={2}>
                {resource.name}
              </Text>
              <Text variant="caption" color="foregroundSubtle">
                {summary}
              </Text>
            </View>
            {warning !== null && <Badge tone="error" label={warning} />}
          </View>
        </View>
        <LoadStrip taskCounts={strip} color={resource.color} />
      </Touchable>
      <IconButton
        icon="more-vert"
        iconSize={20}
        color="foregroundSubtle"
        label={t('common.moreActions', { name: resource.name })}
        onPress={() => showSheet(<ResourceActionSheet resource={resource} />)}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: 14, paddingTop: 10, paddingBottom: 14 },
  header: { flexDirection: 'row', gap: 10, paddingRight: SPACING.xl },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  menuButton: { position: 'absolute', top: 6, right: 0 },
});
