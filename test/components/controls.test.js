import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  Button,
  ChipRow,
  MultiSelectChips,
  Screen,
  Stepper,
} from '../../src/components';
import { renderComponent } from './renderComponent';

const OPTIONS = [
  { value: 'milk', label: 'Milk' },
  { value: 'soy', label: 'Soy' },
];

test('Button ignores a second press that precedes the next render', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(<Button title="Pay" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Pay' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Button is busy only until the promise of onPress settles', async () => {
  await renderComponent(
    <Button title="Pay" onPress={() => Promise.resolve()} />,
  );

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByRole('button')).toBeBusy();
  expect(await screen.findByRole('button', { busy: false })).toBeEnabled();
});

test.each([
  [1, 'Decrease quantity'],
  [3, 'Increase quantity'],
])('Stepper at limit %i disables "%s"', async (value, name) => {
  await renderComponent(<Stepper value={value} max={3} />);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('ChipRow marks the selected option as checked', async () => {
  await renderComponent(<ChipRow options={OPTIONS} value="soy" />);

  expect(screen.getByRole('radio', { name: 'Soy' })).toBeChecked();
});

test.each([
  ['Milk', []],
  ['Soy', ['milk', 'soy']],
])('MultiSelectChips toggles %s', async (name, expected) => {
  const onChange = jest.fn();
  await renderComponent(
    <MultiSelectChips
      options={OPTIONS}
      values={['milk']}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'Screen with isOnline %s shows %i offline banners',
  async (isOnline, expectedCount) => {
    await renderComponent(
      <Screen title="Order" offlineMessage="Your code still works." />,
      { isOnline },
    );

    expect(screen.queryAllByText('Your code still works.')).toHaveLength(
      expectedCount,
    );
  },
);

test('Screen has a back button on a pushed route', async () => {
  const { navigationRef } = await renderComponent(<Screen title="Cart" />);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});
