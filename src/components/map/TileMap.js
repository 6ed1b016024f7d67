import { StyleSheet, View } from 'react-native';
import GestureSurface from './GestureSurface';
import MapBackdrop from './MapBackdrop';
import { PIN_SIZE } from './PinIcon';
import { isInViewport, toPoint, toViewportPosition } from './projection';
import TileLayer from './TileLayer';
import TileMapPin from './TileMapPin';
import { useViewport } from './useViewport';
import ZoomButtons from './ZoomButtons';

// Below this zoom, the labels of neighbouring stores overlap.
const MIN_LABEL_ZOOM = 15.5;

/** A MapView made of Images. Without `tileMetadata` it draws the pins on the backdrop. */
const TileMap = ({
  center,
  zoom,
  pins,
  tileUrlTemplate,
  tileMetadata,
  isInteractive,
  onPress,
  onPinPress,
  style,
}) => {
  const { viewport, handleLayout, panBy, zoomBy } = useViewport({
    center,
    zoom,
    isInteractive,
  });
  const visiblePins = pins.filter(({ point }) =>
    isInViewport(point, viewport, PIN_SIZE),
  );

  return (
    <View testID="tile-map" style={[styles.map, style]} onLayout={handleLayout}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapBackdrop
          viewport={viewport}
          haloPosition={
            pins.length === 1
              ? toViewportPosition(pins[0].point, viewport)
              : null
          }
        />
        {tileMetadata ? (
          <TileLayer
            viewport={viewport}
            urlTemplate={tileUrlTemplate}
            metadata={tileMetadata}
          />
        ) : null}
      </View>
      {isInteractive ? (
        <GestureSurface
          onTap={position => onPress?.(toPoint(position, viewport))}
          onPan={panBy}
          onZoom={zoomBy}
        />
      ) : null}
      {visiblePins.map(pin => (
        <TileMapPin
          key={pin.id}
          pin={pin}
          position={toViewportPosition(pin.point, viewport)}
          isLabelVisible={pin.isSelected || viewport.zoom >= MIN_LABEL_ZOOM}
          onPress={onPinPress}
        />
      ))}
      {isInteractive ? (
        <ZoomButtons zoom={viewport.zoom} onZoom={zoomBy} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
});

export default TileMap;
