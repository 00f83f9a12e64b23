import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `text` when it appears or changes. iOS does not announce `role="alert"`. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
