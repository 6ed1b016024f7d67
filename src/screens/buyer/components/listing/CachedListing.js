import { useTranslation } from 'react-i18next';
import { Button, Card, InfoRow, Screen } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getSummaryAvailability } from '../../../../utils/availability';
import ListingLayout from './ListingLayout';
import ListingOverview from './ListingOverview';

/** Shows what Home's cached `summary` holds while the full listing is unreachable. */
const CachedListing = ({ summary, now, onRetry }) => {
  const { t } = useTranslation('browse');
  const { formatPickupCountdown, formatPickupWindow } = useFormatters();
  const availability = getSummaryAvailability(summary, now);

  return (
    <Screen
      header={null}
      isScrollable={false}
      offlineMessage={t('home.offline')}
      footer={<Button title={t('common:actions.retry')} onPress={onRetry} />}
    >
      <ListingLayout
        listing={{ ...summary, photoUrls: [summary.cardPhotoUrl] }}
        onRefresh={onRetry}
      >
        <ListingOverview listing={summary} availability={availability} />
        <Card>
          <InfoRow
            icon="clock-outline"
            title={formatPickupWindow(summary, summary.store.timeZone)}
            subtitle={
              availability === 'onSale' && formatPickupCountdown(summary, now)
            }
          />
          <InfoRow
            icon="cloud-off-outline"
            tone="warning"
            title={t('common:states.offlineTitle')}
            subtitle={t('listing.detailsUnavailable')}
          />
        </Card>
      </ListingLayout>
    </Screen>
  );
};

export default CachedListing;
