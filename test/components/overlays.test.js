import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { BottomSheet, Button, useDialog, useToast } from '../../src/components';
import { pressButton } from '../helpers/interactions';
import { KEYBOARD_HEIGHT, showKeyboard } from '../helpers/keyboard';
import { renderComponent } from './renderComponent';

const Trigger = ({ onPress }) => {
  const dialog = useDialog();
  const { showToast } = useToast();

  return <Button title="Open" onPress={() => onPress({ dialog, showToast })} />;
};

const runTrigger = async onPress => {
  await renderComponent(<Trigger onPress={onPress} />);
  await pressButton('Open');
};

const renderOpenSheet = () =>
  renderComponent(<BottomSheet isVisible title="Filters" />);

jest.useFakeTimers();

test.each([
  ['Confirm', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  const onResult = jest.fn();
  await runTrigger(({ dialog }) =>
    dialog.confirm({ title: 'Delete?' }).then(onResult),
  );

  await pressButton(name);

  expect(onResult).toHaveBeenCalledWith(expected);
});

test('a second dialog appears after the first is closed', async () => {
  await runTrigger(({ dialog }) => {
    dialog.alert({ title: 'First' });
    dialog.alert({ title: 'Second' });
  });

  await pressButton('OK');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a button shows no progress behind its dialog', async () => {
  await runTrigger(({ dialog }) => dialog.confirm({ title: 'Delete?' }));

  expect(
    screen.getByLabelText('Open', { includeHiddenElements: true }),
  ).not.toBeBusy();
});

test('a button shows progress once its dialog is answered', async () => {
  await runTrigger(({ dialog }) =>
    dialog.confirm({ title: 'Delete?' }).then(() => new Promise(() => {})),
  );

  await pressButton('Confirm');

  expect(screen.getByLabelText('Open')).toBeBusy();
});

test('a toast appears above an open keyboard', async () => {
  await renderComponent(
    <Trigger onPress={({ showToast }) => showToast('Saved')} />,
  );
  await showKeyboard();

  await pressButton('Open');

  const { bottom } = StyleSheet.flatten(
    screen.getByTestId('toast').props.style,
  );
  expect(bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test('a toast disappears after four seconds', async () => {
  await runTrigger(({ showToast }) => showToast('Saved'));
  const toast = screen.getByText('Saved');

  act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with isDismissible %s, Android back calls onClose %i times',
  async (isDismissible, expectedCount) => {
    const onClose = jest.fn();
    await renderComponent(
      <BottomSheet
        isVisible
        title="Filters"
        isDismissible={isDismissible}
        onClose={onClose}
      />,
    );

    fireEvent(screen.getByText('Filters'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a dialog hides the screen from screen readers', async () => {
  await runTrigger(({ dialog }) => dialog.alert({ title: 'Sold out' }));

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test.each([
  [
    'a dialog',
    () => runTrigger(({ dialog }) => dialog.alert({ title: 'Sold out' })),
  ],
  ['a sheet', renderOpenSheet],
])('opening %s closes the keyboard', async (_name, openOverlay) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await openOverlay();

  expect(dismiss).toHaveBeenCalled();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  const { navigationRef } = await renderOpenSheet();

  await act(async () => navigationRef.navigate('Cart'));

  expect(
    screen.queryByText('Filters', { includeHiddenElements: true }),
  ).toBeNull();
});
