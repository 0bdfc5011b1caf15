import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears, but not when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const hasMessage = Boolean(message);
  const announceMessage = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(message!),
  );
  useEffect(() => {
    if (hasMessage) {
      announceMessage();
    }
  }, [hasMessage]);
}
