import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

const LARGE_TEXT_FONT_SCALE = 1.4;

interface WindowClass {
  readonly isWide: boolean;
  readonly isShort: boolean;
  /** True when a header or a bar lays out its controls in one row instead of two. */
  readonly isSingleRow: boolean;
  /** True when the system text is too large for two texts to share a row. */
  readonly hasLargeText: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= SIZES.wideBreakpoint;
  const isShort = height < SIZES.shortBreakpoint;
  return {
    isWide,
    isShort,
    isSingleRow: isWide || isShort,
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}
