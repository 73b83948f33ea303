import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { SharingService } from '@/types/services.types';

/** A call made while the share sheet is opening throws on Android and never settles on iOS. */
const DEBOUNCE_INTERVAL_MS = 1000;
/** Points the iPad's popover at the docked buttons. */
const ANCHOR_BOTTOM_OFFSET = 80;

export function createSharingService(): SharingService {
  let lastRequestTime = -Infinity;
  return {
    isAvailable: isAvailableAsync,
    shareFile: async (uri, mimeType) => {
      if (performance.now() - lastRequestTime < DEBOUNCE_INTERVAL_MS) return;
      lastRequestTime = performance.now();
      const { width, height } = Dimensions.get('window');
      await shareAsync(uri, {
        mimeType,
        anchor: { x: width / 2, y: height - ANCHOR_BOTTOM_OFFSET },
      });
    },
  };
}
