import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, InfoRow } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useFormatters } from '../../../../hooks/useFormatters';
import { sizes, spacing } from '../../../../theme';
import { STORE_TYPE_ICONS } from '../../../../utils/enums';
import { useOpenStore } from '../../hooks/useOpenStore';

/** The selected store. The arrows reach the stores whose pins are off screen. */
const MapStoreFooter = ({ stores, store, onSelect }) => {
  const { t } = useTranslation('browse');
  const { formatDistance } = useFormatters();
  const openStore = useOpenStore(store.id);
  useAnnouncement(store.name);

  const renderArrow = (icon, label, adjacentStore) =>
    stores.length > 1 && (
      <IconButton
        variant="tonal"
        icon={icon}
        label={label}
        disabled={!adjacentStore}
        onPress={() => onSelect(adjacentStore.id)}
        style={styles.arrow}
      />
    );
  const index = stores.indexOf(store);

  return (
    <>
      <InfoRow
        icon={STORE_TYPE_ICONS[store.type]}
        title={store.name}
        subtitle={[
          t(`common:storeTypes.${store.type}`),
          formatDistance(store.distanceKm),
          t('map.offerCount', { count: store.listingCount }),
        ].join(' · ')}
      />
      <View style={styles.actions}>
        {renderArrow('chevron-left', t('map.previous'), stores[index - 1])}
        <Button
          title={t('map.viewStore')}
          onPress={openStore}
          style={styles.button}
        />
        {renderArrow('chevron-right', t('map.next'), stores[index + 1])}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  button: { flex: 1 },
  arrow: { width: sizes.button, height: sizes.button },
});

export default MapStoreFooter;
