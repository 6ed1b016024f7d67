import { buildTileMetadata } from '../../fakes/fixtures';

export const CENTER = { lat: 37.77, lng: -122.447 };

export const TILE_METADATA = buildTileMetadata();
