import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen reader users when it appears or changes. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
