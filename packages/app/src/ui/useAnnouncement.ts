import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message when it appears. On a phone the `alert` role alone does not. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    // Queued, because VoiceOver is often reading a newly focused element at the same moment.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
