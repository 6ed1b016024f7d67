import {
  MAX_CART_LINES,
  cartReplaced,
  listingAdded,
  selectCartConflict,
  selectCartLines,
  selectCartTotalCents,
  selectCartWindow,
} from '../../src/redux/cartSlice';
import { rootReducer } from '../../src/redux/store';
import {
  buildId,
  buildInstant,
  buildListing,
  buildStore,
} from '../fakes/fixtures';

const listing = buildListing();
const otherStoreListing = buildListing({
  id: buildId(1),
  store: buildStore({ id: buildId(2) }),
});

const addListings = (listings, quantity = 1) =>
  listings.reduce(
    (state, item) =>
      rootReducer(state, listingAdded({ listing: item, quantity })),
    undefined,
  );

const getListingIds = state =>
  selectCartLines(state).map(line => line.listingId);

test('the total is the sum of price times quantity', () => {
  const state = addListings(
    [listing, buildListing({ id: buildId(1), priceCents: 100 })],
    2,
  );

  expect(selectCartTotalCents(state)).toBe(1198);
});

test('adding a listing again sets its quantity', () => {
  const state = rootReducer(
    addListings([listing]),
    listingAdded({ listing, quantity: 3 }),
  );

  expect(selectCartLines(state)).toMatchObject([{ quantity: 3 }]);
});

test('the window is the intersection of the lines', () => {
  const laterListing = buildListing({
    id: buildId(1),
    pickupStart: buildInstant(90),
    pickupEnd: buildInstant(180),
  });

  expect(selectCartWindow(addListings([listing, laterListing]))).toEqual({
    pickupStart: laterListing.pickupStart,
    pickupEnd: listing.pickupEnd,
  });
});

test.each([
  ['differentStore', otherStoreListing],
  [
    'disjointWindow',
    buildListing({
      id: buildId(1),
      pickupStart: buildInstant(200),
      pickupEnd: buildInstant(260),
    }),
  ],
  [null, buildListing({ id: buildId(1) })],
])('the conflict %s is reported', (expectedConflict, newListing) => {
  expect(selectCartConflict(addListings([listing]), newListing)).toBe(
    expectedConflict,
  );
});

test('a full cart reports its line limit', () => {
  const listings = Array.from({ length: MAX_CART_LINES }, (_item, index) =>
    buildListing({ id: buildId(index) }),
  );

  expect(selectCartConflict(addListings(listings), listing)).toBe('lineLimit');
});

test('a conflicting listing is not added', () => {
  expect(getListingIds(addListings([listing, otherStoreListing]))).toEqual([
    listing.id,
  ]);
});

test('replacing the cart keeps only the new listing', () => {
  const state = rootReducer(
    addListings([listing]),
    cartReplaced({ listing: otherStoreListing, quantity: 1 }),
  );

  expect(getListingIds(state)).toEqual([otherStoreListing.id]);
});
