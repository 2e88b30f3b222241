import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen readers when it appears or changes. Phones don't announce an alert or dialog role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
