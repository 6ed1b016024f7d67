import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import AndroidPicker from '../../src/services/DateTimePicker.android';
import IosPicker from '../../src/services/DateTimePicker.ios';
import { renderScreen } from '../helpers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-27T17:00:00Z');

const buildProps = overrides => ({
  mode: 'time',
  value: new Date('2027-03-27T09:00:00Z'),
  timeZone: 'Europe/Berlin',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  ...overrides,
});

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('confirms the picked date', () => {
    const props = buildProps();
    render(<AndroidPicker {...props} />);

    getDialog().onValueChange({}, PICKED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('cancels when the dialog is dismissed', () => {
    const props = buildProps();
    render(<AndroidPicker {...props} />);

    getDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog on a render', () => {
    render(<AndroidPicker {...buildProps()} />);

    screen.rerender(<AndroidPicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const pressDone = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  test('confirms the picked date on Done', async () => {
    const props = buildProps();
    await renderScreen(() => <IosPicker {...props} />);

    fireEvent(
      screen.UNSAFE_getByType('NativePicker'),
      'valueChange',
      {},
      PICKED_DATE,
    );
    pressDone();

    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('confirms minimumDate in place of an earlier value', async () => {
    const props = buildProps({ minimumDate: PICKED_DATE });
    await renderScreen(() => <IosPicker {...props} />);

    pressDone();

    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });
});
