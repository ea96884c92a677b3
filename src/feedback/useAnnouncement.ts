import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces the defined `parts` to a screen reader on mount and whenever they change. */
export function useAnnouncement(...parts: (string | undefined)[]): void {
  const message = parts.filter(Boolean).join('\n');

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
