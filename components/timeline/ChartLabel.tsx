import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { CHART_FONTS } from '@/constants/theme';
import type { ChartText, TextAlignment } from '@/types/chart.types';

/** Added to the estimated width, so that the measured text is never truncated. */
const EXTRA_WIDTH = 48;
const LEADING_EXTRA_RATIOS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

export function ChartLabel({ label }: { readonly label: ChartText }): ReactNode {
  const { text, x, y, width, height, alignment, color, fontFamily, fontSize, isBold } = label;
  const textStyle = {
    left: x - EXTRA_WIDTH * LEADING_EXTRA_RATIOS[alignment],
    top: y,
    width: width + EXTRA_WIDTH,
    maxWidth: width + EXTRA_WIDTH,
    lineHeight: height,
    textAlign: alignment,
    color,
    fontFamily: CHART_FONTS[fontFamily][isBold ? 'bold' : 'regular'],
    fontSize,
  };
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, textStyle]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
