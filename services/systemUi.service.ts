import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { SystemUiService } from '@/types/services.types';

/** Keeps the splash screen until `hideSplashScreen`. Must be called before the first render. */
export function preventSplashScreenAutoHide(): void {
  void preventAutoHideAsync();
}

export const systemUiService: SystemUiService = {
  hideSplashScreen: hide,
  applyTheme: (colorScheme, backgroundColor) => {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
    void setBackgroundColorAsync(backgroundColor);
  },
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
