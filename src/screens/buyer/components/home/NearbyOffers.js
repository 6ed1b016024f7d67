import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components';
import { useNearbyListings } from '../../../../hooks/useNearbyListings';
import { useOfferFilters } from '../../hooks/useOfferFilters';
import OfferList from '../offers/OfferList';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';
import HomeHeader from './HomeHeader';
import NearbyEmptyState from './NearbyEmptyState';

const NearbyOffers = () => {
  const { t } = useTranslation('browse');
  const { params, searchText, setSearchText, updateFilters, clearFilters } =
    useOfferFilters();
  const listingsQuery = useNearbyListings(params);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => setIsSheetOpen(true);

  return (
    <Screen
      isScrollable={false}
      offlineMessage={t('home.offline')}
      header={
        <HomeHeader
          filters={params}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onFiltersPress={openSheet}
        />
      }
    >
      <OfferList
        query={listingsQuery}
        header={
          <FilterChips
            filters={params}
            onChange={updateFilters}
            onAllergensPress={openSheet}
          />
        }
        empty={<NearbyEmptyState filters={params} onClear={clearFilters} />}
      />
      {isSheetOpen && (
        <FilterSheet
          filters={params}
          onApply={updateFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default NearbyOffers;
