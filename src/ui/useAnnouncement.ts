import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak each new `message`. `aria-live` is not enough:
 * iOS has no live regions, and React Native ignores the prop on text.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Has the screen reader speak `message` when it changes, but not on mount. */
export function useChangeAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) {
      previousMessage.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Joins a title and a message so that the screen reader pauses between them. */
export function joinSentences(title?: string, message?: string): string {
  return [title, message].filter(Boolean).join('. ');
}
