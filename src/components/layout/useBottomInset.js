import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const HasFooterContext = createContext(false);

/** Returns the bottom safe area that no tab bar or Screen footer covers. */
export const useBottomInset = () => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasFooter = useContext(HasFooterContext);

  return hasTabBar || hasFooter ? 0 : insets.bottom;
};
