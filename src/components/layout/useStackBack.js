import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext } from 'react';

/** Returns a function that goes back on a pushed stack screen, otherwise null. */
export const useStackBack = () => {
  // useNavigation would throw for a screen shown outside a navigator.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0].key !== route.key;

  return isPushed ? () => navigation.goBack() : null;
};
