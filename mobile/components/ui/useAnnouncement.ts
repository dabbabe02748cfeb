import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends each new `message` to VoiceOver or TalkBack, neither of which announces `role="alert"` when it mounts. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
