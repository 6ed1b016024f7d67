import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetFollowedListingsInfiniteQuery,
  useGetFollowedStoresInfiniteQuery,
} from '../../api';
import { PagedList, Screen, SegmentedTabs } from '../../components';
import { useBrowseParams } from '../../hooks/useBrowseParams';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getPageItems } from '../../utils/pages';
import BrowseNearbyState from './components/offers/BrowseNearbyState';
import CartButton from './components/offers/CartButton';
import OfferList from './components/offers/OfferList';
import FollowedStoreRow from './components/store/FollowedStoreRow';

const renderStore = ({ item }) => <FollowedStoreRow store={item} />;

const FollowingScreen = () => {
  const { t } = useTranslation('browse');
  const [tab, setTab] = useState('offers');
  const offersQuery = useGetFollowedListingsInfiniteQuery(useBrowseParams());
  const storesQuery = useGetFollowedStoresInfiniteQuery();
  useRefetchOnFocus(offersQuery);
  useRefetchOnFocus(storesQuery);

  const hasNoStores =
    storesQuery.data && getPageItems(storesQuery.data).length === 0;
  const emptyReason = hasNoStores ? 'noStores' : 'noOffers';
  const empty = storesQuery.isLoading ? null : (
    <BrowseNearbyState
      pose={hasNoStores ? 'base' : 'empty'}
      title={t(`following.${emptyReason}Title`)}
      message={t(`following.${emptyReason}Message`)}
    />
  );

  return (
    <Screen
      title={t('following.title')}
      subtitle={t('following.subtitle')}
      actions={<CartButton />}
      isScrollable={false}
      headerContent={
        <SegmentedTabs
          options={[
            { value: 'offers', label: t('following.offersTab') },
            { value: 'stores', label: t('following.storesTab') },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'offers' ? (
        <OfferList query={offersQuery} empty={empty} />
      ) : (
        <PagedList query={storesQuery} renderItem={renderStore} empty={empty} />
      )}
    </Screen>
  );
};

export default FollowingScreen;
