import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

/** A closing sheet moves the screen reader's focus after its animation, which interrupts speech. */
const ANNOUNCEMENT_DELAY_MS = 2 * ANIMATION_DURATION_MS;

/** VoiceOver interrupts its current speech unless it is asked to queue `message`. */
function queueAnnouncement(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timeout = setTimeout(() => queueAnnouncement(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [message]);
}
