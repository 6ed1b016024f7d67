import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import AllergenFilterScreen from '../../../src/screens/account/AllergenFilterScreen';
import { buildUser } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const renderWithMilkExcluded = () =>
  renderScreen(AllergenFilterScreen, {
    user: buildUser({ excludedAllergens: ['milk'] }),
  });

const getChip = name => screen.getByRole('checkbox', { name });

test('saves the chosen allergens to the account', async () => {
  const { navigationRef } = await renderWithMilkExcluded();

  fireEvent.press(getChip('Eggs'));
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('Tabs'),
  );
  expect(fakeApi.getRequests('PATCH /me')[0].body).toEqual({
    excludedAllergens: ['milk', 'eggs'],
  });
});

test('clears every allergen at once', async () => {
  await renderWithMilkExcluded();

  fireEvent.press(screen.getByText('Clear all'));

  expect(getChip('Milk')).not.toBeChecked();
});

test('keeps the selection after a failed save', async () => {
  await renderWithMilkExcluded();
  fakeApi.disconnect('PATCH /me');

  fireEvent.press(getChip('Eggs'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText(/can’t reach Lastloaf/);
  expect(getChip('Eggs')).toBeChecked();
});

test('asks before discarding an unsaved selection', async () => {
  const { navigationRef } = await renderWithMilkExcluded();
  fireEvent.press(getChip('Eggs'));

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
