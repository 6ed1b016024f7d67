import { act, fireEvent, screen } from '@testing-library/react-native';
import StoreSettingsScreen from '../../../src/screens/operator/StoreSettingsScreen';
import StoreSetupScreen from '../../../src/screens/operator/StoreSetupScreen';
import {
  POINT,
  buildGeocodeResult,
  buildOwnStore,
  buildPage,
} from '../../fakes/fixtures';
import { changeAppState, fakeApi, renderScreen } from '../../helpers';
import {
  fillFields,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../helpers/interactions';

const SYNC_ROUTE = 'POST /stores/{id}/sync-payouts';
const UPDATE_ROUTE = 'PATCH /stores/{id}';
const DOOR_POINT = { lat: 37.7701, lng: -122.4469 };
const COUNTRIES = [
  {
    countryCode: 'US',
    name: 'United States',
    currency: 'USD',
    timeZones: ['America/Los_Angeles', 'America/New_York'],
  },
  {
    countryCode: 'ES',
    name: 'España',
    currency: 'EUR',
    timeZones: ['Europe/Madrid'],
  },
];

const buildDraftStore = overrides =>
  buildOwnStore({ status: 'draft', hasPayoutAccount: false, ...overrides });

const tapMap = async point => {
  const map = await screen.findByTestId('map-view');
  await act(async () => fireEvent(map, 'press', point));
};

const getBodies = route => fakeApi.getRequests(route).map(({ body }) => body);

beforeEach(() => {
  fakeApi.on('GET /countries', buildPage(COUNTRIES));
  fakeApi.on('GET /geocode', buildPage([buildGeocodeResult()]));
  fakeApi.on('GET /geocode/reverse', {
    ...buildGeocodeResult(),
    timeZone: 'America/Los_Angeles',
  });
});

describe('store details', () => {
  beforeEach(async () => {
    fakeApi.on('POST /stores', buildDraftStore(), 201);
    await renderScreen(StoreSetupScreen);
    await fillFields({
      'Store name': 'Fog & Flour',
      Phone: '415 555 0123',
      Address: '1420 Haight Street, 94117',
    });
    await pressControl('radio', /Bakery/);
    await pressButton('Find on the map');
    await screen.findByText(/This is your area/);
  });

  test('an unconfirmed pin blocks the submission', async () => {
    await pressButton('Continue to payouts');

    expect(screen.getByText(/^Confirm the pin/)).toBeOnTheScreen();
    expect(getBodies('POST /stores')).toEqual([]);
  });

  test('a tap on the map sets the pin', async () => {
    await tapMap(DOOR_POINT);
    await pressButton('Continue to payouts');

    expect(getBodies('POST /stores')).toMatchObject([{ point: DOOR_POINT }]);
  });

  test('the current position sets the pin', async () => {
    await pressButton('Use my current position');
    await pressButton('Continue to payouts');

    expect(getBodies('POST /stores')).toMatchObject([{ point: POINT }]);
  });

  test('the pin determines the currency', async () => {
    expect(await screen.findByText('United States · USD')).toBeOnTheScreen();
  });

  test('the country can be corrected', async () => {
    await tapMap(DOOR_POINT);

    await pressButton(/Country/);
    await fillFields({ Search: 'espana' });
    await pressControl('radio', /España/);
    await pressButton('Continue to payouts');

    expect(getBodies('POST /stores')).toMatchObject([
      { countryCode: 'ES', timeZone: 'Europe/Madrid' },
    ]);
  });

  test('the time zone can be corrected', async () => {
    await tapMap(DOOR_POINT);
    await screen.findByText('United States · USD');

    await pressButton(/Time zone/);
    await pressControl('radio', /New York/);
    await pressButton('Continue to payouts');

    expect(getBodies('POST /stores')).toMatchObject([
      { timeZone: 'America/New_York' },
    ]);
  });
});

describe('payouts', () => {
  const renderPayouts = overrides => {
    fakeApi.on(SYNC_ROUTE, buildDraftStore({ hasPayoutAccount: true }));
    return renderScreen(StoreSetupScreen, {
      mode: 'operator',
      ownStore: buildDraftStore(overrides),
    });
  };

  const completeOnboarding = () => {
    fakeApi.on(SYNC_ROUTE, buildOwnStore());
    fakeApi.on('GET /me/store', buildOwnStore());
  };

  test('onboarding opens in the browser', async () => {
    const url = 'https://processor.test/onboarding';
    fakeApi.on('POST /stores/{id}/payout-onboarding', { url });
    const { services } = await renderPayouts();

    await pressButton('Set up payouts');

    expect(services.linking.openUrl).toHaveBeenCalledWith(url);
  });

  test('unfinished onboarding leaves the store closed', async () => {
    await renderPayouts({ hasPayoutAccount: true });

    expect(
      await screen.findByText('Payouts aren’t ready yet'),
    ).toBeOnTheScreen();
  });

  test('the return link opens a store whose payouts are ready', async () => {
    const { services } = await renderPayouts();
    completeOnboarding();

    await act(async () => services.linking.emitUrl('lastloaf://payout-return'));

    expect(await screen.findByText('Fog & Flour is open')).toBeOnTheScreen();
  });

  test('resuming the app checks the payouts again', async () => {
    await renderPayouts({ hasPayoutAccount: true });
    await screen.findByText('Payouts aren’t ready yet');

    await changeAppState('background');
    await changeAppState('active');

    expect(fakeApi.getRequests(SYNC_ROUTE)).toHaveLength(2);
  });
});

test('a save that ends after its screen was left closes no other screen', async () => {
  let respond;
  fakeApi.on(UPDATE_ROUTE, new Promise(resolve => (respond = resolve)));
  const { navigationRef } = await renderScreen(StoreSettingsScreen, {
    mode: 'operator',
  });
  await pressButton('Save changes');
  await pressButton('Back');
  await act(async () => navigationRef.navigate('Schedules'));

  await act(async () => respond(buildOwnStore()));
  await screen.findByText('Store updated');

  expect(navigationRef.getCurrentRoute().name).toBe('Schedules');
});

describe('settings', () => {
  beforeEach(async () => {
    fakeApi.on(UPDATE_ROUTE, buildOwnStore());
    await renderScreen(StoreSettingsScreen, { mode: 'operator' });
  });

  test('only changed fields are sent', async () => {
    await fillFields({ 'Pickup instructions (optional)': 'Side door' });
    await pressButton('Save changes');

    expect(getBodies(UPDATE_ROUTE)).toEqual([
      { pickupInstructions: 'Side door' },
    ]);
  });

  test('a changed address asks for the pin again', async () => {
    await fillFields({ Address: '5 rue Serpenoise, Metz' });
    await pressButton('Save changes');

    expect(screen.getByText(/^Find this address on the map/)).toBeOnTheScreen();
    expect(getBodies(UPDATE_ROUTE)).toEqual([]);
  });

  test('a changed address is sent with a pin that did not move', async () => {
    await fillFields({ Address: '1422 Haight Street' });
    await pressButton('Use my current position');
    await pressButton('Save changes');

    expect(getBodies(UPDATE_ROUTE)).toEqual([
      { address: '1422 Haight Street', point: POINT },
    ]);
  });

  test('the closing date is saved in store time', async () => {
    await pickDateTime('Closed until', '2099-01-02T04:00:00Z');

    expect(getBodies(UPDATE_ROUTE)).toEqual([{ closedUntil: '2099-01-01' }]);
  });
});
