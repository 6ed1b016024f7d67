import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Call before rendering. Returns a function that presses Android's back. */
export const mockAndroidBack = () => {
  let listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      // As on Android, the newest listener is asked first.
      listeners.unshift(listener);
      return {
        remove: () => {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    });

  return () => act(async () => listeners.some(listener => listener()));
};
