import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export const KEYBOARD_HEIGHT = 344;

export const showKeyboard = () =>
  act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 500, height: KEYBOARD_HEIGHT },
    }),
  );
