import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { getPageItems } from '../utils/pages';
import { api } from './baseApi';

const reuseUnchangedItems = (items, cachedItems) => {
  const cachedItemsById = new Map(cachedItems.map(item => [item.id, item]));
  return items.map(item =>
    copyWithStructuralSharing(cachedItemsById.get(item.id), item),
  );
};

/** Defines an infinite query over an `{items, nextCursor}` list. */
export const definePagedQuery = (build, { query, providesTags }) =>
  build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    // The built-in sharing compares by index, so removing one item would
    // re-render every row below it. Items are compared by id instead.
    structuralSharing: false,
    queryFn: async (
      { queryArg, pageParam },
      { getState, queryCacheKey },
      _extraOptions,
      sendRequest,
    ) => {
      const { url, params } = query(queryArg);
      const { data: page, error } = await sendRequest({
        url,
        params: { ...params, cursor: pageParam },
      });
      if (error) {
        return { error };
      }
      const cached = getState()[api.reducerPath].queries[queryCacheKey];
      const items = reuseUnchangedItems(page.items, getPageItems(cached?.data));
      return { data: { ...page, items } };
    },
    providesTags,
  });
