import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak each new `message`. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

const mountCounts = new Map<string, number>();

/** Speaks `message` once, also when several mounted screens show it. */
export function useSharedAnnouncement(message: string): void {
  useEffect(() => {
    const mountCount = mountCounts.get(message) ?? 0;
    mountCounts.set(message, mountCount + 1);
    if (mountCount === 0) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    return () => {
      mountCounts.set(message, (mountCounts.get(message) ?? 1) - 1);
    };
  }, [message]);
}
