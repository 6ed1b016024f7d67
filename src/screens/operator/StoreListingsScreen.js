import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetRelistSuggestionsQuery,
  useGetStoreListingsInfiniteQuery,
} from '../../api';
import { IconButton, Screen, SegmentedTabs } from '../../components';
import { useOwnStore } from '../../hooks/useOwnStore';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import ListingActionsSheet from './components/listings/ListingActionsSheet';
import ListingList from './components/listings/ListingList';
import RelistSection from './components/listings/RelistSection';
import StoreStatusNotice from './components/store/StoreStatusNotice';
import { useDailySummary } from './hooks/useDailySummary';

const GROUPS = ['current', 'drafts', 'ended'];

const StoreListingsScreen = ({ navigation }) => {
  const { t } = useTranslation('storeListings');
  const { data: store } = useOwnStore();
  const [group, setGroup] = useState('current');
  const [selectedListing, setSelectedListing] = useState(null);
  const canRelist = store.status === 'active';
  const listingsQuery = useGetStoreListingsInfiniteQuery({
    storeId: store.id,
    group,
  });
  const suggestionsQuery = useGetRelistSuggestionsQuery(store.id, {
    skip: !canRelist,
  });
  const dailySummary = useDailySummary(store);
  useRefetchOnFocus(listingsQuery);
  useRefetchOnFocus(suggestionsQuery);

  return (
    <Screen
      title={t('list.title')}
      subtitle={dailySummary ?? store.name}
      actions={
        <>
          <IconButton
            icon="calendar-sync-outline"
            label={t('schedules.title')}
            onPress={() => navigation.navigate('Schedules')}
          />
          <IconButton
            icon="plus"
            label={t('editor.newTitle')}
            onPress={() => navigation.navigate('ListingEditor')}
          />
        </>
      }
      headerContent={
        <SegmentedTabs
          options={GROUPS.map(value => ({
            value,
            label: t(`list.groups.${value}`),
          }))}
          value={group}
          onChange={setGroup}
        />
      }
      isScrollable={false}
    >
      <ListingList
        query={listingsQuery}
        group={group}
        store={store}
        header={
          <>
            <StoreStatusNotice />
            {canRelist && group === 'current' && (
              <RelistSection
                store={store}
                query={suggestionsQuery}
                isErrorHidden={listingsQuery.isError}
              />
            )}
          </>
        }
        hasSuggestions={suggestionsQuery.data?.items.length > 0}
        onRefresh={canRelist ? suggestionsQuery.refetch : undefined}
        onListingPress={setSelectedListing}
      />
      {selectedListing && (
        <ListingActionsSheet
          listing={selectedListing}
          store={store}
          onClose={() => setSelectedListing(null)}
        />
      )}
    </Screen>
  );
};

export default StoreListingsScreen;
