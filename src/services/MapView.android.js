// react-native-maps requires a Google Maps key on Android, even for custom tiles.
export { default } from '../components/map/TileMap';
