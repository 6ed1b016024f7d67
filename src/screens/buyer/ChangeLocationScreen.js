import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen } from '../../components';
import PinMap from '../../components/map/PinMap';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { selectPlace } from '../../redux/locationSlice';
import { radii, spacing } from '../../theme';
import PlaceEntry from './components/location/PlaceEntry';
import { useSearchArea } from './hooks/useSearchArea';

const ChangeLocationScreen = () => {
  const { t } = useTranslation('location');
  const { place } = useSearchArea();
  const point = useSelector(state => selectPlace(state)?.point);
  const closeScreen = useCloseScreen();

  return (
    <Screen
      title={t('change.title')}
      subtitle={t('change.subtitle', { place })}
    >
      <PlaceEntry onPlaceChange={closeScreen} />
      {point && <PinMap point={point} address={place} style={styles.map} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { flexGrow: 1, marginTop: spacing.sm, borderRadius: radii.card },
});

export default ChangeLocationScreen;
