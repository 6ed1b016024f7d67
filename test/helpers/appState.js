import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

/** Moves the app to 'background' or back to 'active'. */
export const changeAppState = state =>
  act(async () => {
    AppState.currentState = state;
    const { calls, results } = AppState.addEventListener.mock;
    calls
      .filter((_call, index) => !results[index].value.remove.mock.lastCall)
      .forEach(([_eventName, listener]) => listener(state));
  });
