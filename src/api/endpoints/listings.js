import { api } from '../baseApi';
import { definePagedQuery } from '../pagedQuery';
import { buildDelete, buildGet, buildPatch, buildPost } from '../requests';

const LISTING_LIST_TAGS = ['StoreListingList', 'OfferList', 'ScheduleList'];

const getListingTags = listingId => [
  { type: 'Listing', id: listingId },
  ...LISTING_LIST_TAGS,
];

const listingsApi = api.injectEndpoints({
  endpoints: build => ({
    getNearbyListings: definePagedQuery(build, {
      query: params => buildGet('/listings', params),
      providesTags: ['OfferList'],
    }),
    getListing: build.query({
      query: ({ listingId, lat, lng }) =>
        buildGet(`/listings/${listingId}`, { lat, lng }),
      providesTags: (_result, _error, { listingId }) => [
        { type: 'Listing', id: listingId },
      ],
    }),
    getStoreOffers: definePagedQuery(build, {
      query: ({ storeId, ...params }) =>
        buildGet(`/stores/${storeId}/offers`, params),
      providesTags: ['OfferList'],
    }),
    getStoreListings: definePagedQuery(build, {
      query: ({ storeId, group }) =>
        buildGet(`/stores/${storeId}/listings`, { group }),
      providesTags: ['StoreListingList'],
    }),
    getRelistSuggestions: build.query({
      query: storeId => `/stores/${storeId}/relist-suggestions`,
      providesTags: ['StoreListingList'],
    }),
    createListing: build.mutation({
      query: ({ storeId, ...body }) =>
        buildPost(`/stores/${storeId}/listings`, body),
      invalidatesTags: LISTING_LIST_TAGS,
    }),
    updateListing: build.mutation({
      query: ({ listingId, ...changes }) =>
        buildPatch(`/listings/${listingId}`, changes),
      invalidatesTags: (_result, _error, { listingId }) =>
        getListingTags(listingId),
    }),
    deleteListing: build.mutation({
      query: listingId => buildDelete(`/listings/${listingId}`),
      invalidatesTags: LISTING_LIST_TAGS,
    }),
    relistListings: build.mutation({
      query: ({ storeId, ...body }) =>
        buildPost(`/stores/${storeId}/relist`, body),
      invalidatesTags: LISTING_LIST_TAGS,
    }),
  }),
});

export const {
  useGetNearbyListingsInfiniteQuery,
  useGetListingQuery,
  useGetStoreOffersInfiniteQuery,
  useGetStoreListingsInfiniteQuery,
  useGetRelistSuggestionsQuery,
  useCreateListingMutation,
  useUpdateListingMutation,
  useDeleteListingMutation,
  useRelistListingsMutation,
} = listingsApi;
