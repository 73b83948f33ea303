import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCommand } from '@/components/editor/commands/useCommand';
import { describeVariance } from '@/components/overview/describeVariance';
import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { Icon } from '@/components/ui/Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING, TONES } from '@/constants/theme';
import { memoizeLatest } from '@/core/memoize';
import { getProjectVarianceDays } from '@/core/schedule/baseline';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/utils/joinDetails';

import { useProjectSubtitles } from './useProjectSubtitles';

const getCachedVarianceDays = memoizeLatest(getProjectVarianceDays);

export function ProjectTitle(): ReactNode {
  const { t } = useTranslation();
  const { label, onPress } = useCommand('openOverview');
  const today = useToday();
  const title = useProjectSelector((state) => state.project.title);
  const varianceDays = useProjectSelector((state) => getCachedVarianceDays(state.schedule, today));
  const variance = varianceDays === null ? null : describeVariance(varianceDays, t);
  const { fontScale } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const subtitles = useProjectSubtitles();

  function doesTextFit(text: string): boolean {
    return (
      estimateLabelWidth(joinDetails([text, variance?.label]), 'caption', fontScale) <= rowWidth
    );
  }

  const subtitle = subtitles.find(doesTextFit) ?? subtitles[subtitles.length - 1];
  return (
    <Touchable
      label={label}
      aria-valuetext={joinDetails([title, subtitles[0], variance?.label])}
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
      <View
        style={styles.subtitleRow}
        onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      >
        <Text
          variant="caption"
          color="foregroundSubtle"
          numberOfLines={1}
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
