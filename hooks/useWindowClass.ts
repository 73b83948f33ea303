import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

export interface WindowClass {
  readonly isWide: boolean;
  readonly isShort: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= SIZES.wideBreakpoint, isShort: height < SIZES.shortBreakpoint };
}
