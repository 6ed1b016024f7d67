import { getPageItems } from '../../src/utils/pages';
import { fakeApi } from '../fakes/api';
import {
  POINT,
  buildId,
  buildListingSummary,
  buildPage,
} from '../fakes/fixtures';
import { callEndpoint, createTestStore } from '../helpers/store';

const firstListing = buildListingSummary({ id: buildId(1) });
const secondListing = buildListingSummary({ id: buildId(2) });

const loadListings = async (store, options) => {
  const { data } = await callEndpoint(
    store,
    'getNearbyListings',
    POINT,
    options,
  );
  return getPageItems(data);
};

test('the next page is requested by cursor and appended', async () => {
  const { store } = await createTestStore();
  fakeApi.on('GET /listings', ({ params }) =>
    params.cursor === 'next'
      ? buildPage([secondListing])
      : buildPage([firstListing], 'next'),
  );
  await loadListings(store);

  const listings = await loadListings(store, { direction: 'forward' });

  expect(listings).toEqual([firstListing, secondListing]);
});

test('an unchanged item keeps its reference when its index changes', async () => {
  const { store } = await createTestStore();
  fakeApi.on('GET /listings', buildPage([firstListing, secondListing]));
  const listingsBefore = await loadListings(store);
  fakeApi.on('GET /listings', buildPage([{ ...secondListing }]));

  const listingsAfter = await loadListings(store, { forceRefetch: true });

  expect(listingsAfter[0]).toBe(listingsBefore[1]);
});
