import { act, fireEvent, screen } from '@testing-library/react-native';

export const pressButton = async name => {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
};

export const fillField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
