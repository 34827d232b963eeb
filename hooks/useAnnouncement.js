import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const TYPING_PAUSE_MS = 1000;

/** Has a phone's screen reader say a text once it stops changing. iOS has no live regions. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
