import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader say `text` when it appears or changes, or when `occasion` does. A phone says
 * nothing for role="alert" or role="status", so give the element one of those for the web as well.
 */
export function useAnnouncement(text, occasion) {
  useEffect(() => {
    // Queued, or on iOS a toast and a drill's next target would cut each other off.
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, occasion]);
}
