import { api } from '../baseApi';
import { definePagedQuery } from '../pagedQuery';
import { buildGet, buildPost } from '../requests';
import { getOrderTags } from '../tags';

const getStockTags = order =>
  (order?.items ?? []).map(item => ({ type: 'Listing', id: item.listingId }));

const getTagsWithStock = (order, _error, orderId) => [
  ...getOrderTags(orderId),
  ...getStockTags(order),
  'OfferList',
];

const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    getOrders: definePagedQuery(build, {
      query: group => buildGet('/orders', { group }),
      providesTags: ['OrderList'],
    }),
    getOrder: build.query({
      query: orderId => `/orders/${orderId}`,
      providesTags: (_result, _error, orderId) => [
        { type: 'Order', id: orderId },
      ],
    }),
    createOrder: build.mutation({
      query: ({ idempotencyKey, body }) => ({
        ...buildPost('/orders', body),
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    }),
    syncPayment: build.mutation({
      query: orderId => buildPost(`/orders/${orderId}/sync-payment`),
      invalidatesTags: getTagsWithStock,
    }),
    cancelOrder: build.mutation({
      query: orderId => buildPost(`/orders/${orderId}/cancel`),
      invalidatesTags: getTagsWithStock,
    }),
    getRating: build.query({
      query: orderId => `/orders/${orderId}/rating`,
      providesTags: (_result, _error, orderId) => [
        { type: 'Rating', id: orderId },
      ],
    }),
    rateOrder: build.mutation({
      query: ({ orderId, stars }) =>
        buildPost(`/orders/${orderId}/rating`, { stars }),
      invalidatesTags: (_result, _error, { orderId }) => [
        { type: 'Rating', id: orderId },
        'Store',
      ],
    }),
  }),
});

export const {
  useGetOrdersInfiniteQuery,
  useGetOrderQuery,
  useCancelOrderMutation,
  useGetRatingQuery,
  useRateOrderMutation,
} = ordersApi;
