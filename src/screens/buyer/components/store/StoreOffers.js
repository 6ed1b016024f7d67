import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetStoreOffersInfiniteQuery } from '../../../../api';
import {
  Card,
  InfoRow,
  PagedList,
  SectionTitle,
  SkeletonList,
} from '../../../../components';
import { useBrowseParams } from '../../../../hooks/useBrowseParams';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useRefetchOnFocus } from '../../../../hooks/useRefetchOnFocus';
import { spacing } from '../../../../theme';
import OfferCard from '../offers/OfferCard';
import OfferGridCard from '../offers/OfferGridCard';
import StoreDetails from './StoreDetails';
import StoreSummary from './StoreSummary';

const renderCell = ({ item }) => (
  <View style={styles.cell}>
    <OfferGridCard listing={item} />
  </View>
);

const renderRow = ({ item }) => <OfferCard listing={item} />;

/** The store page's body: the offers, in two columns where they fit, between the summary and the details. */
const StoreOffers = ({ store, onRefresh }) => {
  const { t } = useTranslation('browse');
  const browseParams = useBrowseParams();
  const offersQuery = useGetStoreOffersInfiniteQuery({
    storeId: store.id,
    ...browseParams,
  });
  useRefetchOnFocus(offersQuery);
  const { isNarrow, hasLargeText } = useLayoutSize();
  const isGrid = !isNarrow && !hasLargeText;

  return (
    <PagedList
      // A FlatList cannot change its column count while mounted.
      key={isGrid}
      query={offersQuery}
      onRefresh={onRefresh}
      renderItem={isGrid ? renderCell : renderRow}
      numColumns={isGrid ? 2 : 1}
      columnWrapperStyle={isGrid ? styles.row : undefined}
      header={
        <>
          <StoreSummary store={store} />
          <SectionTitle title={t('store.offers')} />
        </>
      }
      skeleton={
        <View style={[styles.row, styles.skeletonRow]}>
          <SkeletonList variant="photoCard" count={1} style={styles.cell} />
          <SkeletonList variant="photoCard" count={1} style={styles.cell} />
        </View>
      }
      empty={
        <Card>
          <InfoRow
            icon="basket-off-outline"
            title={
              browseParams.excludedAllergens?.length > 0
                ? t('store.emptyFilteredTitle')
                : t('store.emptyTitle')
            }
            subtitle={t('store.emptyMessage')}
          />
        </Card>
      }
      footer={<StoreDetails store={store} />}
    />
  );
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md / 2 },
  skeletonRow: { flexDirection: 'row' },
  cell: { width: '50%', paddingHorizontal: spacing.md / 2 },
});

export default StoreOffers;
