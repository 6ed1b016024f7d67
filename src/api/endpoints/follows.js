import { api } from '../baseApi';
import { definePagedQuery } from '../pagedQuery';
import { buildDelete, buildGet, buildPut } from '../requests';

const followsApi = api.injectEndpoints({
  endpoints: build => ({
    getFollow: build.query({
      query: storeId => `/stores/${storeId}/follow`,
      providesTags: (_result, _error, storeId) => [
        { type: 'Follow', id: storeId },
      ],
    }),
    getFollowedStores: definePagedQuery(build, {
      query: () => buildGet('/following/stores'),
      providesTags: ['FollowList'],
    }),
    getFollowedListings: definePagedQuery(build, {
      query: params => buildGet('/following/listings', params),
      providesTags: ['FollowList', 'OfferList'],
    }),
    setFollow: build.mutation({
      query: ({ storeId, isFollowing }) =>
        (isFollowing ? buildPut : buildDelete)(`/stores/${storeId}/follow`),
      invalidatesTags: (_result, _error, { storeId }) => [
        { type: 'Follow', id: storeId },
        'FollowList',
      ],
      onQueryStarted: (
        { storeId, isFollowing },
        { dispatch, queryFulfilled },
      ) => {
        const patch = dispatch(
          api.util.updateQueryData('getFollow', storeId, follow => {
            follow.isFollowing = isFollowing;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const {
  useGetFollowQuery,
  useGetFollowedStoresInfiniteQuery,
  useGetFollowedListingsInfiniteQuery,
  useSetFollowMutation,
} = followsApi;
