import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** Pads the top and sides for the safe area. The top keeps a margin even without a status bar. */
export function useScreenPadding(): ViewStyle {
  const { top, left, right } = useSafeAreaInsets();
  return { paddingTop: Math.max(top, SPACING.sm), paddingLeft: left, paddingRight: right };
}
