import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Divider,
  Touchable,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { sizes, spacing } from '../../../../theme';
import { useRelisting } from '../../hooks/useRelisting';
import PickupWindowSheet from './PickupWindowSheet';
import RelistRow from './RelistRow';

const RelistCard = ({ store, suggestions }) => {
  const { t } = useTranslation('storeListings');
  const isOnline = useIsOnline();
  const { formatPickupWindow } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const relisting = useRelisting(store, suggestions);
  const { rows, hiddenCount, selectedCount, pickupWindow } = relisting;
  const windowText = formatPickupWindow(pickupWindow, store.timeZone);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="sectionTitle">{t('relist.title')}</AppText>
        <Touchable
          aria-label={t('relist.changeLabel', { window: windowText })}
          onPress={() => setIsSheetVisible(true)}
          style={styles.windowButton}
        >
          <AppText variant="secondary" color="mutedText">
            {`${windowText} · `}
            <AppText variant="bodyStrong" color="primary">
              {t('relist.change')}
            </AppText>
          </AppText>
        </Touchable>
      </View>
      {rows.map(row => (
        <Fragment key={row.listing.id}>
          <Divider />
          <RelistRow
            onChange={quantity =>
              relisting.setQuantity(row.listing.id, quantity)
            }
            {...row}
          />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          title={t('relist.showMore', { count: hiddenCount })}
          variant="text"
          isCompact
          onPress={relisting.expandRows}
        />
      )}
      <Button
        title={
          selectedCount > 0
            ? t('relist.publish', { count: selectedCount })
            : t('relist.chooseQuantities')
        }
        disabled={selectedCount === 0 || !isOnline}
        onPress={relisting.publishItems}
        style={styles.publishButton}
      />
      {isSheetVisible && (
        <PickupWindowSheet
          pickupWindow={pickupWindow}
          timeZone={store.timeZone}
          onChange={relisting.setPickupWindow}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  publishButton: { marginTop: spacing.xs },
  card: { gap: spacing.sm },
  windowButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -10,
    paddingVertical: 10,
  },
});

export default RelistCard;
