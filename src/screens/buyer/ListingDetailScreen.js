import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetListingQuery } from '../../api';
import { AppText, ErrorState, QueryState, Screen } from '../../components';
import AllergenFilterNotice from '../../components/listings/AllergenFilterNotice';
import { useBrowseParams } from '../../hooks/useBrowseParams';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { selectCachedListingSummary } from '../../redux/offlineCacheSlice';
import { getAvailability } from '../../utils/availability';
import CachedListing from './components/listing/CachedListing';
import ListingFacts from './components/listing/ListingFacts';
import ListingFooter from './components/listing/ListingFooter';
import ListingLayout from './components/listing/ListingLayout';
import ListingOverview from './components/listing/ListingOverview';
import ListingSkeleton from './components/listing/ListingSkeleton';
import BrowseNearbyState from './components/offers/BrowseNearbyState';

const ListingDetailScreen = ({ route }) => {
  const { t } = useTranslation('browse');
  const { lat, lng } = useBrowseParams();
  const { listingId } = route.params;
  const listingQuery = useGetListingQuery({ listingId, lat, lng });
  useRefetchOnFocus(listingQuery);
  const now = useCurrentTime();
  const { currentData: listing, error, isError, refetch } = listingQuery;
  const summary = useSelector(state =>
    selectCachedListingSummary(state, listingId),
  );

  if (error?.status === 404) {
    return (
      <Screen title={t('listing.title')}>
        <BrowseNearbyState
          title={t('listing.removedTitle')}
          message={t('listing.removedMessage')}
        />
      </Screen>
    );
  }
  if (error?.code === 'networkError' && !listing && summary) {
    return <CachedListing summary={summary} now={now} onRetry={refetch} />;
  }
  if (isError && !listing) {
    return (
      <Screen title={t('listing.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const availability = listing && getAvailability(listing, now);
  return (
    <Screen
      header={null}
      isScrollable={false}
      footer={
        listing && (
          <ListingFooter
            key={listing.id}
            listing={listing}
            availability={availability}
          />
        )
      }
    >
      <ListingLayout listing={listing} onRefresh={refetch}>
        <QueryState query={listingQuery} skeleton={<ListingSkeleton />}>
          {() => (
            <>
              <ListingOverview listing={listing} availability={availability} />
              <AllergenFilterNotice item={listing} />
              {listing.description ? (
                <AppText>{listing.description}</AppText>
              ) : null}
              <ListingFacts
                listing={listing}
                availability={availability}
                now={now}
              />
            </>
          )}
        </QueryState>
      </ListingLayout>
    </Screen>
  );
};

export default ListingDetailScreen;
