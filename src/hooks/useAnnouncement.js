import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces each new non-empty `message`. iOS has no live regions, and `Text` ignores `aria-live`.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
