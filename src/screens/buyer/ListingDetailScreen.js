import { useTranslation } from 'react-i18next';
import { useGetListingQuery } from '../../api';
import { ErrorState, QueryState, Screen } from '../../components';
import { useBrowseParams } from '../../hooks/useBrowseParams';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getAvailability } from '../../utils/availability';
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
