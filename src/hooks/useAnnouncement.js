import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen reader users when it appears or changes. */
export const useAnnouncement = message => {
  // Toasts are outside the navigator, where useNavigation would throw.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    // Screens stay mounted under the visible one.
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) {
      // Without `queue`, VoiceOver drops all but the last of several messages.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message, navigation]);
};
