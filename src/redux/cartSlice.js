import { createSelector, createSlice } from '@reduxjs/toolkit';

import { api } from '../api';
import { intersectPickupWindows } from '../utils/pickupWindows';

export const MAX_CART_LINES = 50;

const initialState = { store: null, lines: [] };

/** @param {import('../api/types').Listing} listing */
const createLine = (listing, quantity) => ({
  listingId: listing.id,
  title: listing.title,
  photoUrl: listing.cardPhotoUrl,
  quantity,
  quantityLeft: listing.quantityLeft,
  priceCents: listing.priceCents,
  originalPriceCents: listing.originalPriceCents,
  pickupStart: listing.pickupStart,
  pickupEnd: listing.pickupEnd,
  allergens: listing.allergens,
  mayContainAllergens: listing.mayContainAllergens,
  availableUntil: listing.availableUntil,
  isAvailable: listing.status === 'active' && listing.store.status === 'active',
});

/** `addedPriceCents` outlives a refresh, so that the cart can show a change. */
const createAddedLine = (listing, quantity) => ({
  ...createLine(listing, quantity),
  addedPriceCents: listing.priceCents,
});

const findLine = (cart, listingId) =>
  cart.lines.find(line => line.listingId === listingId);

const getOtherLines = (cart, listingId) =>
  cart.lines.filter(line => line.listingId !== listingId);

const getConflict = (cart, listing) => {
  const otherLines = getOtherLines(cart, listing.id);
  if (otherLines.length === 0) {
    return null;
  }
  if (cart.store.id !== listing.store.id) {
    return 'differentStore';
  }
  if (!intersectPickupWindows([...otherLines, listing])) {
    return 'disjointWindow';
  }
  return otherLines.length >= MAX_CART_LINES ? 'lineLimit' : null;
};

const updateLine = (cart, listingId, changes) => {
  const line = findLine(cart, listingId);
  if (line) {
    Object.assign(line, changes);
  }
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    listingAdded: (cart, { payload: { listing, quantity } }) => {
      if (getConflict(cart, listing)) {
        return;
      }
      const line = createAddedLine(listing, quantity);
      cart.store = listing.store;
      if (findLine(cart, listing.id)) {
        updateLine(cart, listing.id, line);
      } else {
        cart.lines.push(line);
      }
    },
    cartReplaced: (_cart, { payload: { listing, quantity } }) => ({
      store: listing.store,
      lines: [createAddedLine(listing, quantity)],
    }),
    quantityChanged: (cart, { payload: { listingId, quantity } }) =>
      updateLine(cart, listingId, { quantity }),
    lineRemoved: (cart, { payload: listingId }) => {
      cart.lines = getOtherLines(cart, listingId);
      if (cart.lines.length === 0) {
        cart.store = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(api.endpoints.getListing.matchFulfilled, (cart, action) => {
        const listing = action.payload;
        const line = findLine(cart, listing.id);
        if (line) {
          Object.assign(line, createLine(listing, line.quantity));
          cart.store = listing.store;
        }
      })
      .addMatcher(api.endpoints.getListing.matchRejected, (cart, action) => {
        if (action.payload?.status === 404) {
          const { listingId } = action.meta.arg.originalArgs;
          updateLine(cart, listingId, { isAvailable: false });
        }
      })
      .addMatcher(api.endpoints.createOrder.matchRejected, (cart, action) => {
        const error = action.payload;
        if (error?.code !== 'cartChanged') {
          return;
        }
        for (const item of error.details.items) {
          const { listingId, priceCents, quantityLeft, isAvailable } = item;
          // A deleted listing has no current price.
          updateLine(cart, listingId, {
            quantityLeft,
            isAvailable,
            ...(isAvailable && { priceCents }),
          });
        }
      }),
  selectors: {
    selectCartStore: cart => cart.store,
    selectCartLines: cart => cart.lines,
    selectCartItemCount: cart =>
      cart.lines.reduce((count, line) => count + line.quantity, 0),
    selectCartTotalCents: cart =>
      cart.lines.reduce(
        (sum, line) => sum + line.quantity * line.priceCents,
        0,
      ),
    selectCartConflict: getConflict,
  },
});

export const { cartReplaced, lineRemoved, listingAdded, quantityChanged } =
  cartSlice.actions;
export const {
  selectCartConflict,
  selectCartItemCount,
  selectCartLines,
  selectCartStore,
  selectCartTotalCents,
} = cartSlice.selectors;

export const selectCartWindow = createSelector([selectCartLines], lines =>
  lines.length > 0 ? intersectPickupWindows(lines) : null,
);
