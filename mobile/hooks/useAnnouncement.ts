import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader read `text` on mount and on each change. iOS ignores `aria-live`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
