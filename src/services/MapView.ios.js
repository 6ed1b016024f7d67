import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import NativeMapView, { Marker, UrlTile } from 'react-native-maps';
import PinIcon, { PIN_SIZE } from '../components/map/PinIcon';
import { getLongitudeSpan, TILE_SIZE } from '../components/map/projection';

const PIN_CENTER_OFFSET = { x: 0, y: -PIN_SIZE / 2 };
// MapKit fits the whole region, so a tiny latitude span lets the width decide.
const LATITUDE_SPAN = 0.0001;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const MapView = ({
  center: { lat, lng },
  zoom,
  pins,
  tileUrlTemplate,
  tileMetadata,
  isInteractive,
  onPress,
  onPinPress,
  style,
}) => {
  const mapRef = useRef(null);
  const centerRef = useRef({ lat, lng });
  const { width } = useWindowDimensions();

  // On mount, an animation would start from the camera of a map that has no
  // size yet, and so replace the zoom of initialRegion.
  useEffect(() => {
    if (centerRef.current.lat !== lat || centerRef.current.lng !== lng) {
      centerRef.current = { lat, lng };
      mapRef.current.animateCamera({ center: toCoordinate({ lat, lng }) });
    }
  }, [lat, lng]);

  const handlePress = ({ nativeEvent: { action, coordinate } }) => {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  };

  return (
    <NativeMapView
      // initialRegion is read once, so a new zoom needs a new map.
      key={zoom}
      ref={mapRef}
      initialRegion={{
        ...toCoordinate({ lat, lng }),
        latitudeDelta: LATITUDE_SPAN,
        longitudeDelta: getLongitudeSpan(width, zoom),
      }}
      maxZoomLevel={tileMetadata.maxZoom}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={handlePress}
      style={style}
    >
      <UrlTile
        urlTemplate={tileUrlTemplate}
        tileSize={TILE_SIZE}
        minimumZ={tileMetadata.minZoom}
        maximumZ={tileMetadata.maxZoom}
        shouldReplaceMapContent
      />
      {pins.map(({ id, point, label, isSelected }) => (
        <Marker
          key={id}
          coordinate={toCoordinate(point)}
          centerOffset={PIN_CENTER_OFFSET}
          title={label}
          accessibilityLabel={label}
          zIndex={isSelected ? 1 : 0}
          onPress={() => onPinPress?.(id)}
        >
          <PinIcon isSelected={isSelected} />
        </Marker>
      ))}
    </NativeMapView>
  );
};

export default MapView;
