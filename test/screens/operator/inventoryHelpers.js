import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and waits for the validation or request that it starts. */
export const pressControl = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

/** `fields` maps labels to the text to type. */
export const fillFields = async fields => {
  for (const [label, text] of Object.entries(fields)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
};

export const pickDateTime = async (label, instant) => {
  await pressControl(new RegExp(`^${label},`));
  const picker = screen.getByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'confirm', new Date(instant)));
};
