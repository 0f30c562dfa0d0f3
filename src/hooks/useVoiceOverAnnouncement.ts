import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out each new `message` on iOS, which has no live regions. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
