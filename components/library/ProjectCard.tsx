import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING, type Tone } from '@/constants/theme';
import { countTasksDueBefore } from '@/core/storage/projectSummary';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useOverlay } from '@/hooks/useOverlay';
import { useToday } from '@/hooks/useToday';
import type { ProjectEntry } from '@/types/library.types';
import type { EpochDay, Timestamp } from '@/types/project.types';
import { joinDetails } from '@/utils/joinDetails';

import { LibraryCard } from './LibraryCard';
import { ProjectActionSheet } from './ProjectActionSheet';
import { ProjectThumbnail } from './ProjectThumbnail';
import { formatSpanLabel } from './spanLabel';

interface ProjectCardProps {
  readonly entry: ProjectEntry;
  readonly width: number;
  readonly now: Timestamp;
}

interface StatusBadge {
  readonly label: string;
  readonly tone: Tone;
}

export function ProjectCard({ entry, width, now }: ProjectCardProps): ReactNode {
  const { span, percentDone, taskCount } = entry.summary;
  const { t } = useTranslation();
  const formatter = useFormatter(entry.dateFormat);
  const { showSheet } = useOverlay();
  const openEditor = useOpenEditor();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const badge = getStatusBadge(entry, today, t);
  const spanText = formatter.formatDateRange(span);
  const percentText = formatter.formatPercent(percentDone);
  const editedText = formatter.formatEditedTime(entry.updatedAt, now);

  function fitsOneLine(text: string): boolean {
    return estimateLabelWidth(text, 'caption', fontScale) <= width - 2 * SPACING.md;
  }

  return (
    <LibraryCard
      title={entry.title}
      summary={joinDetails([badge?.label, spanText, percentText, editedText])}
      width={width}
      onPress={() => openEditor(entry.id)}
      onShowActions={() => showSheet(<ProjectActionSheet entry={entry} />)}
      preview={
        <ProjectThumbnail thumbnail={entry.thumbnail}>
          {taskCount === 0 && <Badge tone="neutral" label={t('common.taskCount', { count: 0 })} />}
          {badge && <Badge {...badge} style={styles.badge} />}
        </ProjectThumbnail>
      }
    >
      <Text variant="caption" color="foregroundSubtle" style={styles.span}>
        {formatSpanLabel(span, today, formatter, fitsOneLine)}
      </Text>
      <View aria-hidden style={styles.progress}>
        <ProgressBar percent={percentDone} label={percentText} style={styles.progressBar} />
        <Text variant="captionStrong">{percentText}</Text>
      </View>
      <Text variant="caption" color="foregroundSubtle">
        {editedText}
      </Text>
    </LibraryCard>
  );
}

function getStatusBadge(entry: ProjectEntry, today: EpochDay, t: TFunction): StatusBadge | null {
  const overdueCount = countTasksDueBefore(entry.summary, today);
  if (entry.hasSaveFailed) return { label: t('library.notSaved'), tone: 'warning' };
  if (overdueCount > 0) {
    return { label: t('library.overdueCount', { count: overdueCount }), tone: 'error' };
  }
  if (entry.summary.percentDone === 100) return { label: t('common.done'), tone: 'success' };
  return null;
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  span: { flexGrow: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 6, marginBottom: 3 },
  progressBar: { flex: 1 },
});
