import { useSelector } from 'react-redux';

import { useGetNearbyListingsInfiniteQuery } from '../api';
import { selectRadiusKm } from '../redux/locationSlice';
import {
  getNearbyListKey,
  selectCachedNearbyList,
} from '../redux/offlineCacheSlice';
import { useBrowseParams } from './useBrowseParams';
import { useOfflineFallback } from './useOfflineFallback';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** @param {{category?: string, query?: string, collectNow?: boolean}} filters */
export const useNearbyListings = filters => {
  const radiusKm = useSelector(selectRadiusKm);
  const params = { ...useBrowseParams(), radiusKm, ...filters };
  const query = useGetNearbyListingsInfiniteQuery(params, {
    skip: params.lat === undefined,
  });
  useRefetchOnFocus(query);
  return useOfflineFallback(query, state =>
    selectCachedNearbyList(state, getNearbyListKey(params)),
  );
};
