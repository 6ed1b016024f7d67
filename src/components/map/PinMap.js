import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetTileMetadataQuery } from '../../api';
import { useConfig, useServices } from '../../context/ServicesProvider';
import { radii } from '../../theme';
import MapCaption from './MapCaption';
import { isInBounds } from './projection';
import TileMap from './TileMap';

const STREET_ZOOM = 16;

/** Shows one `point`, or several `pins` around `center`, on the server's tiles. */
const PinMap = ({
  point,
  address,
  center = point,
  pins = [{ id: 'point', point }],
  zoom = STREET_ZOOM,
  isInteractive = false,
  onPress,
  onPinPress,
  style,
}) => {
  const { t } = useTranslation('map');
  const { apiUrl } = useConfig();
  const { MapView } = useServices();
  const { data: tileMetadata, isLoading } = useGetTileMetadataQuery();

  const isCovered =
    tileMetadata &&
    [center, ...pins.map(pin => pin.point)].some(candidate =>
      isInBounds(candidate, tileMetadata.bounds),
    );
  const mapProps = {
    center,
    zoom,
    pins,
    isInteractive,
    onPress,
    onPinPress,
    style: styles.map,
  };
  // A map without controls is a single image to a screen reader.
  const imageProps = !isInteractive && {
    accessible: true,
    role: 'img',
    'aria-label': address ? t('labelWithAddress', { address }) : t('label'),
  };

  return (
    <View style={[styles.container, style]} {...imageProps}>
      {isCovered ? (
        <>
          <MapView
            {...mapProps}
            tileUrlTemplate={`${apiUrl}/tiles/{z}/{x}/{y}.png`}
            tileMetadata={tileMetadata}
          />
          <MapCaption variant="attribution" text={tileMetadata.attribution} />
        </>
      ) : (
        <>
          <TileMap {...mapProps} />
          {isLoading ? null : (
            <MapCaption variant="address" text={address || t('noStreetMap')} />
          )}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { minHeight: 140, borderRadius: radii.field, overflow: 'hidden' },
  map: { flex: 1 },
});

export default PinMap;
