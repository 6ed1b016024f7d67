import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ProgressBar, Tag } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import ItemSummary from './ItemSummary';

const STATUS_TONES = {
  draft: 'info',
  active: 'success',
  paused: 'warning',
  soldOut: 'neutral',
  expired: 'neutral',
  hidden: 'warning',
};

const ListingRow = ({ listing, isStoreActive, onPress }) => {
  const { t } = useTranslation('storeListings');
  const { formatMoney } = useFormatters();
  const { status, quantityLeft, quantityTotal } = listing;
  const soldCount = quantityTotal - quantityLeft;
  const displayStatus =
    status === 'active' && !isStoreActive ? 'hidden' : status;
  const statusLabel = t(`common:listingStatuses.${displayStatus}`);
  const subtitle = t(`list.stock.${status}`, {
    price: formatMoney(listing.priceCents, listing.currency),
    quantityLeft,
    quantityTotal,
    soldCount,
  });

  return (
    <Card
      aria-label={`${listing.title}, ${statusLabel}, ${subtitle}`}
      onPress={() => onPress(listing)}
      style={styles.card}
    >
      <ItemSummary
        listing={listing}
        subtitle={subtitle}
        trailing={
          <Tag label={statusLabel} tone={STATUS_TONES[displayStatus]} />
        }
      >
        {status !== 'draft' && (
          <ProgressBar
            fraction={soldCount / quantityTotal}
            label={t('list.soldProgress')}
            style={styles.progress}
          />
        )}
      </ItemSummary>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 10 },
  progress: { marginTop: 6 },
});

export default memo(ListingRow);
