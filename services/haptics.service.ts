import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticsService } from '@/types/services.types';

/** Feedback is optional, so a device that cannot play it is not an error. */
function ignoreRejection(playback: Promise<void>): void {
  playback.catch(() => {});
}

export const hapticsService: HapticsService = {
  playSelection: () => ignoreRejection(selectionAsync()),
  playImpact: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
  playWarning: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Warning)),
};
