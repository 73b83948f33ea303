import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

const LARGE_TEXT_FONT_SCALE = 1.4;

interface WindowClass {
  readonly isWide: boolean;
  readonly isShort: boolean;
  /** True when the system text is too large for two texts to share a row. */
  readonly hasLargeText: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= SIZES.wideBreakpoint,
    isShort: height < SIZES.shortBreakpoint,
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}
