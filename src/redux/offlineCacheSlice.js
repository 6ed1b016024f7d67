import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api';
import { getPageItems } from '../utils/pages';

const { endpoints } = api;

export const MAX_CACHED_ITEMS = 100;

/** Identifies a Home list by its parameters; null for a filtered list. */
export const getNearbyListKey = params =>
  params.category || params.query || params.collectNow
    ? null
    : [
        params.lat,
        params.lng,
        params.radiusKm,
        params.excludedAllergens,
      ].join();

const createCachedList = data => ({
  pages: [
    { items: getPageItems(data).slice(0, MAX_CACHED_ITEMS), nextCursor: null },
  ],
  pageParams: [''],
});

/** Moves `orders` to the front and evicts the least recently loaded. */
const mergeOrders = (cachedOrders, orders) => {
  const orderIds = new Set(orders.map(order => order.id));
  return [
    ...orders,
    ...cachedOrders.filter(order => !orderIds.has(order.id)),
  ].slice(0, MAX_CACHED_ITEMS);
};

const findOrder = (orders, lists, orderId) =>
  [...orders, ...Object.values(lists).flatMap(getPageItems)].find(
    order => order.id === orderId,
  );

const isOwnStoreAction = isAnyOf(
  endpoints.getOwnStore.matchFulfilled,
  endpoints.createStore.matchFulfilled,
  endpoints.updateStore.matchFulfilled,
  endpoints.syncPayouts.matchFulfilled,
);

const isBuyerOrderAction = isAnyOf(
  endpoints.getOrder.matchFulfilled,
  endpoints.syncPayment.matchFulfilled,
  endpoints.cancelOrder.matchFulfilled,
);

/**
 * The responses that stay readable offline and after a restart. RTK Query's
 * own cache cannot hold them: it evicts unused entries on every invalidation.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {
    nearbyList: null,
    /** @type {import('../api/types').OwnStore | null} */
    ownStore: null,
    /** @type {import('../api/types').BuyerOrder[]} */
    buyerOrders: [],
    buyerOrderLists: {},
    /** @type {import('../api/types').StoreOrder[]} */
    storeOrders: [],
    storeOrderLists: {},
  },
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(
        endpoints.getNearbyListings.matchFulfilled,
        (state, { meta, payload }) => {
          const key = getNearbyListKey(meta.arg.originalArgs);
          if (key) {
            state.nearbyList = { key, data: createCachedList(payload) };
          }
        },
      )
      .addMatcher(isOwnStoreAction, (state, { payload: store }) => {
        state.ownStore = store;
      })
      .addMatcher(isBuyerOrderAction, (state, { payload: order }) => {
        state.buyerOrders = mergeOrders(state.buyerOrders, [order]);
      })
      .addMatcher(
        endpoints.getOrders.matchFulfilled,
        (state, { meta, payload }) => {
          state.buyerOrderLists[meta.arg.originalArgs] =
            createCachedList(payload);
          state.buyerOrders = mergeOrders(
            state.buyerOrders,
            getPageItems(payload),
          );
        },
      )
      .addMatcher(
        endpoints.getStoreOrder.matchFulfilled,
        (state, { payload: order }) => {
          state.storeOrders = mergeOrders(state.storeOrders, [order]);
        },
      )
      .addMatcher(
        endpoints.getStoreOrders.matchFulfilled,
        (state, { meta, payload }) => {
          const { group } = meta.arg.originalArgs;
          state.storeOrderLists[group] = createCachedList(payload);
          state.storeOrders = mergeOrders(
            state.storeOrders,
            getPageItems(payload),
          );
        },
      ),
  selectors: {
    selectCachedNearbyList: ({ nearbyList }, key) =>
      nearbyList?.key === key ? nearbyList.data : undefined,
    selectCachedListingSummary: ({ nearbyList }, listingId) =>
      nearbyList?.data.pages[0].items.find(({ id }) => id === listingId),
    selectCachedOwnStore: state => state.ownStore ?? undefined,
    selectCachedBuyerOrders: (state, group) => state.buyerOrderLists[group],
    selectCachedBuyerOrder: (state, orderId) =>
      findOrder(state.buyerOrders, state.buyerOrderLists, orderId),
    selectCachedStoreOrders: (state, group) => state.storeOrderLists[group],
    selectCachedStoreOrder: (state, orderId) =>
      findOrder(state.storeOrders, state.storeOrderLists, orderId),
  },
});

export const {
  selectCachedBuyerOrder,
  selectCachedBuyerOrders,
  selectCachedListingSummary,
  selectCachedNearbyList,
  selectCachedOwnStore,
  selectCachedStoreOrder,
  selectCachedStoreOrders,
} = offlineCacheSlice.selectors;
