import type { ReactNode } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 2;
/** The largest scale for text in a fixed grid, such as a toolbar or the month grid. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isTabular?: boolean;
  readonly isCentered?: boolean;
  readonly maxFontSizeMultiplier?: number;
}

/** Android limits only `fontSize` to `maxFontScale`, and scales `lineHeight` without a limit. */
function isLineHeightOverscaled(maxFontScale: number): boolean {
  return Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontScale;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
        isLineHeightOverscaled(maxFontSizeMultiplier) && styles.fontLineHeight,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  fontLineHeight: { lineHeight: undefined, includeFontPadding: false },
  centered: { textAlign: 'center' },
});
