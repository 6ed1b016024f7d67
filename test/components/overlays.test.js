import { act, fireEvent, screen } from '@testing-library/react-native';
import { BottomSheet, Button, useDialog, useToast } from '../../src/components';
import { renderComponent } from './renderComponent';

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

const Trigger = ({ onPress }) => {
  const dialog = useDialog();
  const { showToast } = useToast();

  return <Button title="Open" onPress={() => onPress({ dialog, showToast })} />;
};

const runTrigger = async onPress => {
  await renderComponent(<Trigger onPress={onPress} />);
  await pressButton('Open');
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
