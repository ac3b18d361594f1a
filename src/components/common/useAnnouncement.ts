import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `message` when it appears. Live regions exist only on Android. */
export function useAnnouncement(message: string | undefined): void {
  const announceMessage = useEffectEvent(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  });
  // A countdown or a counter within the message must not repeat it.
  const messageWithoutDigits = message?.replace(/\d/g, '');

  useEffect(() => announceMessage(), [messageWithoutDigits]);
}
