import * as fixtures from '../fakes/fixtures';
import { getResponseViolation } from '../fakes/openApi';

const { buildPage } = fixtures;

test.each([
  ['POST', '/auth/login', fixtures.buildSession()],
  ['GET', '/geocode', buildPage([fixtures.buildGeocodeResult()])],
  ['GET', '/tiles/metadata', fixtures.buildTileMetadata()],
  ['GET', '/me/store', fixtures.buildOwnStore()],
  ['GET', '/map/stores', buildPage([fixtures.buildMapStore()])],
  ['GET', '/listings', buildPage([fixtures.buildListingSummary()])],
  ['GET', '/listings/1', fixtures.buildListing()],
  ['GET', '/stores/1/schedules', buildPage([fixtures.buildSchedule()])],
  ['POST', '/orders', fixtures.buildCheckout()],
  [
    'GET',
    '/orders/1',
    fixtures.buildBuyerOrder({ refunds: [fixtures.buildRefund()] }),
  ],
  ['GET', '/stores/1/orders/1', fixtures.buildStoreOrder()],
  ['POST', '/orders/1/refund', fixtures.buildSupportOrder()],
  [
    'GET',
    '/stores/1/sales',
    { currency: 'USD', totals: fixtures.buildSalesFigures(), days: [] },
  ],
  ['GET', '/support/threads/1', fixtures.buildThread()],
])('the fixture of %s %s matches openapi.json', (method, path, body) => {
  expect(getResponseViolation({ method, path }, body)).toBeNull();
});

test('a fixture with a wrong type is reported', () => {
  const listing = fixtures.buildListing({ priceCents: '4.99' });

  expect(
    getResponseViolation({ method: 'GET', path: '/listings/1' }, listing),
  ).toContain('priceCents');
});
