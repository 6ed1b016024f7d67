import { api } from '../baseApi';
import { definePagedQuery } from '../pagedQuery';
import { buildGet, buildPost } from '../requests';
import { getOrderTags, getThreadTags } from '../tags';

const provideThreadTags = (_result, _error, threadId) => [
  { type: 'Thread', id: threadId },
];

const supportApi = api.injectEndpoints({
  endpoints: build => ({
    getThreads: definePagedQuery(build, {
      query: params => buildGet('/support/threads', params),
      providesTags: ['ThreadList'],
    }),
    getThread: build.query({
      query: threadId => `/support/threads/${threadId}`,
      providesTags: provideThreadTags,
    }),
    getMessages: definePagedQuery(build, {
      query: threadId => buildGet(`/support/threads/${threadId}/messages`),
      providesTags: provideThreadTags,
    }),
    createThread: build.mutation({
      query: body => buildPost('/support/threads', body),
      invalidatesTags: thread => (thread ? getThreadTags(thread.id) : []),
    }),
    sendMessage: build.mutation({
      query: ({ threadId, body }) =>
        buildPost(`/support/threads/${threadId}/messages`, { body }),
      invalidatesTags: (_result, _error, { threadId }) =>
        getThreadTags(threadId),
    }),
    getInbox: definePagedQuery(build, {
      query: status => buildGet('/support/inbox', { status }),
      providesTags: ['ThreadList'],
    }),
    closeThread: build.mutation({
      query: threadId => buildPost(`/support/threads/${threadId}/close`),
      invalidatesTags: (_result, _error, threadId) => getThreadTags(threadId),
    }),
    searchSupportOrders: definePagedQuery(build, {
      query: query => buildGet('/support/orders', { query }),
      providesTags: ['OrderList'],
    }),
    getSupportOrder: build.query({
      query: orderId => `/support/orders/${orderId}`,
      providesTags: (_result, _error, orderId) => [
        { type: 'Order', id: orderId },
      ],
    }),
    refundOrder: build.mutation({
      query: ({ orderId, reason }) =>
        buildPost(`/orders/${orderId}/refund`, { reason }),
      invalidatesTags: (_result, _error, { orderId }) => getOrderTags(orderId),
    }),
    resendRefund: build.mutation({
      query: orderId => buildPost(`/orders/${orderId}/resend-refund`),
      invalidatesTags: (_result, _error, orderId) => getOrderTags(orderId),
    }),
  }),
});

export const {
  useGetThreadsInfiniteQuery,
  useGetThreadQuery,
  useGetMessagesInfiniteQuery,
  useCreateThreadMutation,
  useSendMessageMutation,
  useGetInboxInfiniteQuery,
  useCloseThreadMutation,
  useSearchSupportOrdersInfiniteQuery,
  useGetSupportOrderQuery,
  useRefundOrderMutation,
  useResendRefundMutation,
} = supportApi;
