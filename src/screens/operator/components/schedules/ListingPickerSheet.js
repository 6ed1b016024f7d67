import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetRelistSuggestionsQuery,
  useGetStoreListingsInfiniteQuery,
} from '../../../../api';
import {
  BottomSheet,
  EmptyState,
  QueryState,
  Touchable,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getPageItems } from '../../../../utils/pages';
import ItemSummary from '../listings/ItemSummary';

const removeRepeatedTitles = listings => [
  ...new Map(listings.map(listing => [listing.title, listing])).values(),
];

/** Offers the store's current and recent items as the source of a schedule. */
const ListingPickerSheet = ({ storeId, onClose }) => {
  const { t } = useTranslation('storeListings');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const suggestionsQuery = useGetRelistSuggestionsQuery(storeId);
  const currentQuery = useGetStoreListingsInfiniteQuery({
    storeId,
    group: 'current',
  });

  const openScreen = (name, params) => {
    onClose();
    navigation.navigate(name, params);
  };

  const renderListings = listings =>
    listings.length === 0 ? (
      <EmptyState
        title={t('schedules.noListingsTitle')}
        message={t('schedules.noListingsMessage')}
        actionTitle={t('list.add')}
        onActionPress={() => openScreen('ListingEditor')}
      />
    ) : (
      removeRepeatedTitles(listings).map(listing => (
        <Touchable
          key={listing.id}
          onPress={() =>
            openScreen('ScheduleEditor', { listingId: listing.id })
          }
        >
          <ItemSummary
            listing={listing}
            subtitle={formatMoney(listing.priceCents, listing.currency)}
          />
        </Touchable>
      ))
    );

  return (
    <BottomSheet isVisible title={t('schedules.pickerTitle')} onClose={onClose}>
      <QueryState query={currentQuery}>
        {currentPages => (
          <QueryState query={suggestionsQuery}>
            {({ items }) =>
              renderListings([...getPageItems(currentPages), ...items])
            }
          </QueryState>
        )}
      </QueryState>
    </BottomSheet>
  );
};

export default ListingPickerSheet;
