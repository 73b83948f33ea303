import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasTasks } from '@/components/editor/commands/selectors';
import { useCommand } from '@/components/editor/commands/useCommand';
import { describeVariance } from '@/components/editor/variance';
import { Icon } from '@/components/ui/Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING, TONES } from '@/constants/theme';
import { memoizeLatest } from '@/core/memoize';
import { getProjectVarianceDays } from '@/core/schedule/baseline';
import { useFormatter } from '@/hooks/useFormatter';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { joinDetails } from '@/utils/joinDetails';

const NO_BREAK_SPACE = '\u00a0';

const getCachedVarianceDays = memoizeLatest(getProjectVarianceDays);

function useSubtitle(): string {
  const { t } = useTranslation();
  const dateFormat = useProjectSelector((state) => state.project.dateFormat);
  const { formatDate, formatPercent } = useFormatter(dateFormat);
  const isEmpty = !useProjectSelector(hasTasks);
  const startDate = useProjectSelector((state) => state.project.startDate);
  const endDate = useProjectSelector((state) => state.schedule.range.end);
  const percentDone = useProjectSelector((state) => state.schedule.percentDone);
  if (isEmpty) return t('editor.header.starts', { date: formatDate(startDate) });
  const progress = t('editor.header.percentDone', { percent: formatPercent(percentDone) });
  return joinDetails([
    t('editor.header.ends', { date: formatDate(endDate) }),
    progress.replaceAll(' ', NO_BREAK_SPACE),
  ]);
}

export function ProjectTitle(): ReactNode {
  const { t } = useTranslation();
  const { label, onPress } = useCommand('openOverview');
  const title = useProjectSelector((state) => state.project.title);
  const varianceDays = useProjectSelector((state) => getCachedVarianceDays(state.schedule));
  const variance = varianceDays === null ? null : describeVariance(t, varianceDays);
  const subtitle = useSubtitle();
  return (
    <Touchable
      label={label}
      aria-valuetext={joinDetails([title, subtitle, variance?.label])}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.titleRow}>
        <Text
          variant="headerTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.shrinking}
        >
          {title}
        </Text>
        <Icon name="expand-more" size={18} color="foregroundSubtle" />
      </View>
      <View style={styles.subtitleRow}>
        <Text
          variant="caption"
          color="foregroundSubtle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
        {variance && (
          <Text
            variant="captionStrong"
            color={TONES[variance.tone].foreground}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.subtitle}
          >
            {variance.label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  subtitleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  subtitle: { flexShrink: 1, letterSpacing: -0.15 },
});
