import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` when it appears on the focused screen. */
export function useAnnouncement(text: string | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [isFocused, text]);
}
