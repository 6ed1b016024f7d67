import { Image, StyleSheet, View } from 'react-native';
import { fixedColors, useTheme } from '../../theme';
import { getCoveredFrame, getVisibleTiles } from './projection';

const getTileUrl = (template, tile) =>
  template.replace(/\{([xyz])\}/g, (_match, name) => tile[name]);

/** The tiles under `viewport`, clipped to their bounds: an edge tile is blank beyond them. */
const TileLayer = ({ viewport, urlTemplate, metadata }) => {
  const { isDark } = useTheme();
  const frame = getCoveredFrame(viewport, metadata.bounds);
  const tiles = getVisibleTiles(viewport, metadata);

  return (
    <View style={[styles.clip, frame]}>
      <View style={{ left: -frame.left, top: -frame.top }}>
        {tiles.map(tile => {
          const uri = getTileUrl(urlTemplate, tile);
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
      {isDark ? (
        <View style={[StyleSheet.absoluteFill, styles.dimmer]} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  tile: { position: 'absolute' },
  dimmer: { backgroundColor: fixedColors.black, opacity: 0.2 },
});

export default TileLayer;
