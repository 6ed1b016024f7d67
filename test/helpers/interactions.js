import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and waits for the validation or request that it starts. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const pressButton = name => pressControl('button', name);

export const fillField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

/** `fields` maps labels to the text to type. */
export const fillFields = async fields => {
  for (const [label, text] of Object.entries(fields)) {
    await screen.findByLabelText(label);
    await fillField(label, text);
  }
};

export const pickDateTime = async (label, instant) => {
  await pressButton(new RegExp(`^${label},`));
  const picker = screen.getByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'confirm', new Date(instant)));
};
