import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import HomeScreen from '../../../src/screens/buyer/HomeScreen';
import { buildPage, buildUser } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { pressButton, pressControl } from '../../helpers/interactions';

// Waiting for a result advances the search's debounce timer.
jest.useFakeTimers();

const renderEmptyHome = async options => {
  fakeApi.on('GET /listings', buildPage());
  await renderScreen(HomeScreen, options);
  await screen.findByText('Widen radius to 5 km');
};

const getSentParams = () =>
  fakeApi.getRequests('GET /listings').map(({ params }) => params);

const waitForParams = expectedParams =>
  waitFor(() => expect(getSentParams().at(-1)).toMatchObject(expectedParams));

const typeSearch = text =>
  fireEvent.changeText(screen.getByLabelText('Search food or stores'), text);

const turnOnCollectNow = () =>
  fireEvent.press(screen.getByRole('switch', { name: 'Collect now' }));

test('a category chip filters the list', async () => {
  await renderEmptyHome();

  await pressControl('radio', 'Bakery');

  await waitForParams({ category: 'bakery' });
});

describe('search', () => {
  test('requests only the final, trimmed text', async () => {
    await renderEmptyHome();

    typeSearch('su');
    typeSearch(' sushi ');

    await screen.findByText('No match for “sushi”');
    expect(getSentParams().map(({ query }) => query)).toEqual([
      undefined,
      'sushi',
    ]);
  });

  test('is cleared from its empty state', async () => {
    await renderEmptyHome();
    typeSearch('sushi');

    fireEvent.press(await screen.findByText('Show all offers'));

    expect(await screen.findByText('Not a crumb nearby')).toBeOnTheScreen();
  });
});

test('the filter empty state clears the filters', async () => {
  await renderEmptyHome();
  await pressControl('radio', 'Drinks');

  fireEvent.press(await screen.findByText('Clear filters'));

  expect(await screen.findByText('Not a crumb nearby')).toBeOnTheScreen();
});

test('the empty state names an active allergen filter', async () => {
  await renderEmptyHome({ user: buildUser({ excludedAllergens: ['milk'] }) });

  expect(screen.getByText(/pass your allergen filter/)).toBeOnTheScreen();
});

describe('filter sheet', () => {
  beforeEach(async () => {
    await renderEmptyHome();
    await pressButton('Filters');
  });

  test('applies the radius', async () => {
    await pressControl('radio', '10 km');
    await pressButton('Show offers');

    await waitForParams({ radiusKm: 10 });
  });

  test('applies collect now', async () => {
    turnOnCollectNow();
    await pressButton('Show offers');

    await waitForParams({ collectNow: true });
  });

  test('applies the allergens', async () => {
    await pressControl('checkbox', 'Milk');
    await pressButton('Show offers');

    await waitForParams({ excludedAllergens: 'milk' });
  });

  test('stays open when the allergens cannot be saved', async () => {
    fakeApi.disconnect('PATCH /me');

    await pressControl('checkbox', 'Milk');
    await pressButton('Show offers');

    await screen.findByText(/can’t reach Lastloaf/);
    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  test('discards the draft when closed', async () => {
    await pressControl('radio', '10 km');
    await pressButton('Close');

    expect(screen.getByText('Within 3 km of')).toBeOnTheScreen();
  });

  test('keeps the allergens on Reset', async () => {
    turnOnCollectNow();
    await pressControl('checkbox', 'Milk');

    await pressButton('Reset');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });
});
