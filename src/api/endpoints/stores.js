import { api } from '../baseApi';
import { buildGet, buildPatch, buildPost, getItems } from '../requests';
import { getStoreTags } from '../tags';

const storesApi = api.injectEndpoints({
  endpoints: build => ({
    getStore: build.query({
      query: storeId => `/stores/${storeId}`,
      providesTags: (_result, _error, storeId) => [
        { type: 'Store', id: storeId },
      ],
    }),
    getOwnStore: build.query({
      query: () => '/me/store',
      providesTags: ['OwnStore'],
    }),
    getMapStores: build.query({
      query: params => buildGet('/map/stores', params),
      providesTags: ['OfferList'],
      transformResponse: getItems,
    }),
    createStore: build.mutation({
      query: body => buildPost('/stores', body),
      invalidatesTags: ['OwnStore', 'Me'],
    }),
    updateStore: build.mutation({
      query: ({ storeId, ...changes }) =>
        buildPatch(`/stores/${storeId}`, changes),
      invalidatesTags: (_result, _error, { storeId }) => getStoreTags(storeId),
    }),
    createPayoutOnboardingLink: build.mutation({
      query: storeId => buildPost(`/stores/${storeId}/payout-onboarding`),
      invalidatesTags: ['OwnStore'],
    }),
    syncPayouts: build.mutation({
      query: storeId => buildPost(`/stores/${storeId}/sync-payouts`),
      invalidatesTags: (_result, _error, storeId) => getStoreTags(storeId),
    }),
  }),
});

export const {
  useGetStoreQuery,
  useGetOwnStoreQuery,
  useGetMapStoresQuery,
  useCreateStoreMutation,
  useUpdateStoreMutation,
  useCreatePayoutOnboardingLinkMutation,
  useSyncPayoutsMutation,
} = storesApi;
