import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetMapStoresQuery } from '../../api';
import { QueryState, Screen, Skeleton } from '../../components';
import PinMap from '../../components/map/PinMap';
import { useBrowseParams } from '../../hooks/useBrowseParams';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { radii, spacing } from '../../theme';
import NearbyEmptyState from './components/home/NearbyEmptyState';
import MapStoreFooter from './components/store/MapStoreFooter';
import { useSearchArea } from './hooks/useSearchArea';

const NEIGHBOURHOOD_ZOOM = 15;

const buildPins = (stores, selectedStore) =>
  stores.map(({ id, point, name }) => ({
    id,
    point,
    label: name,
    isSelected: id === selectedStore.id,
  }));

const StoreMapScreen = () => {
  const { t } = useTranslation('browse');
  const { lat, lng } = useBrowseParams();
  const { radiusKm, distance, place } = useSearchArea();
  const storesQuery = useGetMapStoresQuery({ lat, lng, radiusKm });
  useRefetchOnFocus(storesQuery);
  const [selectedId, setSelectedId] = useState(null);

  const stores = storesQuery.currentData ?? [];
  const selectedStore = stores.find(({ id }) => id === selectedId) ?? stores[0];

  return (
    <Screen
      title={t('map.title')}
      subtitle={t('map.subtitle', { distance, place })}
      isScrollable={!selectedStore}
      contentStyle={selectedStore && styles.mapFrame}
      footer={
        selectedStore && (
          <MapStoreFooter
            stores={stores}
            store={selectedStore}
            onSelect={setSelectedId}
          />
        )
      }
    >
      <QueryState
        query={storesQuery}
        skeleton={<Skeleton radius={radii.card} style={styles.map} />}
      >
        {() =>
          selectedStore ? (
            <PinMap
              center={selectedStore.point}
              zoom={NEIGHBOURHOOD_ZOOM}
              pins={buildPins(stores, selectedStore)}
              isInteractive
              onPinPress={setSelectedId}
              style={styles.map}
            />
          ) : (
            <NearbyEmptyState />
          )
        }
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  mapFrame: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  map: { flex: 1, borderRadius: radii.card },
});

export default StoreMapScreen;
