import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  selectNeedsLocationPrompt,
  selectPlace,
} from '../../../src/redux/locationSlice';
import ChangeLocationScreen from '../../../src/screens/buyer/ChangeLocationScreen';
import LocationPromptScreen from '../../../src/screens/buyer/LocationPromptScreen';
import { POINT, buildGeocodeResult, buildPage } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const SPRINGFIELDS = ['Illinois', 'Missouri'].map((region, index) =>
  buildGeocodeResult({
    name: 'Springfield',
    label: `Springfield, ${region}, United States`,
    point: { lat: 39 - index, lng: -90 },
  }),
);

const renderPrompt = services =>
  renderScreen(LocationPromptScreen, { place: null, services });

const getField = () => screen.getByLabelText('Postcode or town');

const searchFor = async text => {
  fireEvent.changeText(getField(), text);
  await act(async () => fireEvent(getField(), 'submitEditing'));
};

const requestPosition = () =>
  act(async () => fireEvent.press(screen.getByText('Use my location')));

describe('device position', () => {
  test('becomes the place, under a readable name', async () => {
    fakeApi.on(
      'GET /geocode/reverse',
      buildGeocodeResult({ timeZone: 'America/Los_Angeles' }),
    );
    const { store } = await renderPrompt();

    await requestPosition();

    await waitFor(() =>
      expect(selectPlace(store.getState())).toEqual({
        point: POINT,
        name: 'San Francisco',
        source: 'device',
      }),
    );
  });

  test.each(['denied', 'blocked'])(
    'leads to Settings when the permission is %s',
    async status => {
      const { services } = await renderPrompt({
        permissions: { requestPermission: async () => status },
      });

      await requestPosition();
      fireEvent.press(screen.getByText('Open settings'));

      expect(services.permissions.openSettings).toHaveBeenCalled();
    },
  );

  test.each([
    ['timeout', /took too long/],
    ['unavailable', /location services are on/],
  ])('explains the status %s', async (status, expectedMessage) => {
    await renderPrompt({
      location: { getCurrentPosition: async () => ({ status }) },
    });

    await requestPosition();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('place search', () => {
  test('selects a single match without asking', async () => {
    fakeApi.on('GET /geocode', buildPage([buildGeocodeResult()]));
    const { store } = await renderPrompt();

    await searchFor('94117');

    await waitFor(() =>
      expect(selectPlace(store.getState())?.name).toBe('San Francisco'),
    );
  });

  test('lets the user choose among several matches', async () => {
    fakeApi.on('GET /geocode', buildPage(SPRINGFIELDS));
    const { store } = await renderPrompt();

    await searchFor('springfield');
    const candidate = await screen.findByText(/Missouri/);
    await act(async () => fireEvent.press(candidate));

    expect(selectPlace(store.getState()).point).toEqual(SPRINGFIELDS[1].point);
  });

  test.each([
    ['de-DE', 'DE'],
    ['zh-Hant-TW', 'TW'],
    ['es-419', undefined],
    ['en-u-hc-h23', undefined],
  ])('sends the region of the locale %s', async (locale, expected) => {
    fakeApi.on('GET /geocode', buildPage(SPRINGFIELDS));
    await renderPrompt({ device: { getLocale: () => locale } });

    await searchFor('10115');

    await screen.findByText(/Missouri/);
    const [{ params }] = fakeApi.getRequests('GET /geocode');
    expect(params.countryCode).toBe(expected);
  });

  test('names the text that has no match', async () => {
    fakeApi.on('GET /geocode', buildPage());
    await renderPrompt();

    await searchFor(' Atlantis ');

    expect(await screen.findByText(/can’t find “Atlantis”/)).toBeOnTheScreen();
  });

  test('asks for text when the field is blank', async () => {
    await renderPrompt();

    await searchFor('  ');

    expect(screen.getByText('Enter a postcode or town.')).toBeOnTheScreen();
  });

  test('keeps the text after a failed request', async () => {
    fakeApi.disconnect('GET /geocode');
    await renderPrompt();

    await searchFor('Metz');

    await screen.findByText(/can’t reach Lastloaf/);
    expect(getField()).toHaveDisplayValue('Metz');
  });
});

test('"Not now" dismisses the prompt', async () => {
  const { store } = await renderPrompt();

  fireEvent.press(screen.getByText('Not now'));

  expect(selectNeedsLocationPrompt(store.getState())).toBe(false);
});

test('changing the place returns to the previous screen', async () => {
  const { navigationRef } = await renderScreen(ChangeLocationScreen);

  await requestPosition();

  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});
