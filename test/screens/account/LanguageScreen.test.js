import { fireEvent, screen } from '@testing-library/react-native';

import {
  languageOverrideChanged,
  selectLanguageOverride,
} from '../../../src/redux/deviceSlice';
import LanguageScreen from '../../../src/screens/account/LanguageScreen';
import { renderScreen } from '../../helpers';

test.each([
  [/Español/, 'es'],
  [/Same as my phone/, null],
])('%s sets the language override to %s', async (name, expectedOverride) => {
  const { store } = await renderScreen(LanguageScreen, {
    actions: [languageOverrideChanged('en')],
  });

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(selectLanguageOverride(store.getState())).toBe(expectedOverride);
});
