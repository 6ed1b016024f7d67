import { Image, StyleSheet, View } from 'react-native';
import GestureSurface from './GestureSurface';
import MapBackdrop from './MapBackdrop';
import { PIN_SIZE } from './PinIcon';
import {
  getVisibleTiles,
  isInViewport,
  toPoint,
  toViewportPosition,
} from './projection';
import TileMapPin from './TileMapPin';
import { useViewport } from './useViewport';
import ZoomButtons from './ZoomButtons';

// Below this zoom, the labels of neighbouring stores overlap.
const MIN_LABEL_ZOOM = 15.5;

const getTileUrl = (template, tile) =>
  template.replace(/\{([xyz])\}/g, (_match, name) => tile[name]);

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
  const hasTiles = tileMetadata && viewport.width > 0;
  const tiles = hasTiles ? getVisibleTiles(viewport, tileMetadata) : [];
  const visiblePins = pins.filter(({ point }) =>
    isInViewport(point, viewport, PIN_SIZE),
  );

  return (
    <View testID="tile-map" style={[styles.map, style]} onLayout={handleLayout}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapBackdrop viewport={viewport} />
        {tiles.map(tile => {
          const uri = getTileUrl(tileUrlTemplate, tile);
          return (
            <Image
              key={uri}
              source={{ uri }}
              fadeDuration={0}
              style={[styles.tile, tile.frame]}
            />
          );
        })}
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
  tile: { position: 'absolute' },
});

export default TileMap;
