import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  Notice,
  OfflineBanner,
  Stepper,
  TextField,
} from '../../src/components';
import { pressButton } from '../helpers/interactions';
import { renderComponent } from './renderComponent';

const { announceForAccessibility, announceForAccessibilityWithOptions } =
  AccessibilityInfo;

beforeEach(() => announceForAccessibilityWithOptions.mockClear());

test.each([
  ['Card declined', <Notice message="Card declined" />],
  ['Title: Too short', <TextField label="Title" error="Too short" />],
])('"%s" is announced after earlier messages', async (message, element) => {
  await renderComponent(element);

  expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, {
    queue: true,
  });
});

test('a screen under another one announces nothing', async () => {
  const { navigationRef, services } = await renderComponent(<OfflineBanner />);
  await act(async () => navigationRef.navigate('Cart'));

  await act(async () => services.network.emitConnectivity(false));

  expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

test('a stepper announces its new value', async () => {
  await renderComponent(<Stepper value={2} onChange={jest.fn()} />);

  await pressButton('Increase quantity');

  expect(announceForAccessibility).toHaveBeenCalledWith('3');
});
