import { api } from '../baseApi';
import { definePagedQuery } from '../pagedQuery';
import { buildGet, buildPost } from '../requests';
import { getOrderTags } from '../tags';

const getBatchTags = (_result, _error, { orderIds }) =>
  orderIds.flatMap(getOrderTags);

const storeOrdersApi = api.injectEndpoints({
  endpoints: build => ({
    getStoreOrders: definePagedQuery(build, {
      query: ({ storeId, group }) =>
        buildGet(`/stores/${storeId}/orders`, { group }),
      providesTags: ['OrderList'],
    }),
    getStoreOrder: build.query({
      query: ({ storeId, orderId }) => `/stores/${storeId}/orders/${orderId}`,
      providesTags: (_result, _error, { orderId }) => [
        { type: 'Order', id: orderId },
      ],
    }),
    getOrderCounts: build.query({
      query: storeId => `/stores/${storeId}/order-counts`,
      providesTags: ['OrderList'],
    }),
    confirmOrder: build.mutation({
      query: orderId => buildPost(`/orders/${orderId}/confirm`),
      invalidatesTags: (_result, _error, orderId) => getOrderTags(orderId),
    }),
    markOrderReady: build.mutation({
      query: orderId => buildPost(`/orders/${orderId}/mark-ready`),
      invalidatesTags: (_result, _error, orderId) => getOrderTags(orderId),
    }),
    rejectOrder: build.mutation({
      query: ({ orderId, reason }) =>
        buildPost(`/orders/${orderId}/reject`, { reason }),
      invalidatesTags: (_result, _error, { orderId }) => getOrderTags(orderId),
    }),
    confirmOrders: build.mutation({
      query: ({ storeId, orderIds }) =>
        buildPost(`/stores/${storeId}/confirm-orders`, { orderIds }),
      invalidatesTags: getBatchTags,
    }),
    markOrdersReady: build.mutation({
      query: ({ storeId, orderIds }) =>
        buildPost(`/stores/${storeId}/mark-orders-ready`, { orderIds }),
      invalidatesTags: getBatchTags,
    }),
    reportMissingItems: build.mutation({
      query: ({ orderId, items }) =>
        buildPost(`/orders/${orderId}/missing-items`, { items }),
      invalidatesTags: (_result, _error, { orderId }) => getOrderTags(orderId),
    }),
    verifyPickup: build.mutation({
      query: ({ storeId, ...body }) =>
        buildPost(`/stores/${storeId}/verify-pickup`, body),
      invalidatesTags: order => (order ? getOrderTags(order.id) : []),
    }),
  }),
});

export const {
  useGetStoreOrdersInfiniteQuery,
  useGetStoreOrderQuery,
  useGetOrderCountsQuery,
  useConfirmOrderMutation,
  useMarkOrderReadyMutation,
  useRejectOrderMutation,
  useConfirmOrdersMutation,
  useMarkOrdersReadyMutation,
  useReportMissingItemsMutation,
  useVerifyPickupMutation,
} = storeOrdersApi;
