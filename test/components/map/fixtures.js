export const CENTER = { lat: 37.77, lng: -122.447 };

export const TILE_METADATA = {
  bounds: {
    west: -122.4646,
    south: 37.75334,
    east: -122.43164,
    north: 37.7794,
  },
  minZoom: 12,
  maxZoom: 17,
  tileSize: 512,
  attribution: '© OpenStreetMap contributors',
};
