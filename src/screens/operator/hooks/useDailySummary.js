import { useTranslation } from 'react-i18next';

import { useGetStoreListingsInfiniteQuery } from '../../../api';
import { getPageItems } from '../../../utils/pages';
import { getStoreDate } from '../../../utils/storeHours';

/** Returns today's counts as text, or null if there are none or pages remain. */
export const useDailySummary = store => {
  const { t } = useTranslation('storeListings');
  const { data, hasNextPage } = useGetStoreListingsInfiniteQuery({
    storeId: store.id,
    group: 'current',
  });
  if (!data || hasNextPage) {
    return null;
  }

  const today = getStoreDate(store);
  const listings = getPageItems(data).filter(
    ({ pickupStart }) => getStoreDate(store, pickupStart) <= today,
  );
  const sumField = name =>
    listings.reduce((sum, listing) => sum + listing[name], 0);

  return listings.length > 0
    ? t('list.summary', {
        listingCount: listings.length,
        soldCount: sumField('quantityTotal') - sumField('quantityLeft'),
        totalCount: sumField('quantityTotal'),
      })
    : null;
};
