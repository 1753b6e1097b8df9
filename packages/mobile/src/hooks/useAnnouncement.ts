// Has a screen reader say a text when it appears or changes. Phones do not read
// out role="alert" by themselves, as browsers do.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
