import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back calls `onBack` instead of leaving the screen. */
export const useAndroidBack = onBack => {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBack(),
      );
      return () => subscription.remove();
    }
  }, []);
};
