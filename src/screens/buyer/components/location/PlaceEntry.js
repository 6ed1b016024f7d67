import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Button, Divider } from '../../../../components';
import LocationFailureNotice from '../../../../components/location/LocationFailureNotice';
import { useCurrentPosition } from '../../../../components/location/useCurrentPosition';
import { placeChanged } from '../../../../redux/locationSlice';
import { spacing } from '../../../../theme';
import PlaceSearch from './PlaceSearch';

/** Sets the buyer's place from the device's position or a geocoded search. */
const PlaceEntry = ({ onPlaceChange }) => {
  const { t } = useTranslation('location');
  const dispatch = useDispatch();
  const { requestPosition, failure } = useCurrentPosition();

  const changePlace = place => {
    dispatch(placeChanged(place));
    onPlaceChange?.();
  };

  const selectCurrentPosition = async () => {
    const point = await requestPosition();
    if (point) {
      changePlace({ point, name: null, source: 'device' });
    }
  };

  const selectCandidate = ({ point, name }) =>
    changePlace({ point, name, source: 'manual' });

  return (
    <>
      <Button
        title={t('usePosition')}
        icon="crosshairs-gps"
        onPress={selectCurrentPosition}
      />
      <LocationFailureNotice failure={failure} />
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <AppText variant="secondary" color="mutedText">
          {t('or')}
        </AppText>
        <Divider style={styles.line} />
      </View>
      <PlaceSearch onSelect={selectCandidate} />
    </>
  );
};

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});

export default PlaceEntry;
