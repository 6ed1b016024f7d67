// Web Mercator. A "world pixel" counts layout points from the north-west corner of the world.

/** A tile's size in layout points; the 512 px images are double density. */
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85.0511;
// Each level below the tiles' minZoom needs four times as many images.
const MAX_UNDERZOOM_LEVELS = 2;

export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

const getWorldSize = zoom => TILE_SIZE * 2 ** zoom;

const wrapLongitude = lng => ((((lng + 180) % 360) + 360) % 360) - 180;

const toWorldPixel = ({ lat, lng }, zoom) => {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: (lng / 360 + 0.5) * getWorldSize(zoom),
    y:
      (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) *
      getWorldSize(zoom),
  };
};

/** The world pixel at the top left of `viewport` ({center, zoom, width, height}). */
export const getViewportOrigin = ({ center, zoom, width, height }) => {
  const { x, y } = toWorldPixel(center, zoom);
  return { x: x - width / 2, y: y - height / 2 };
};

export const toViewportPosition = (point, viewport) => {
  const { center, zoom } = viewport;
  // Across the antimeridian, use the copy of the point nearest to the center.
  const lng = center.lng + wrapLongitude(point.lng - center.lng);
  const { x, y } = toWorldPixel({ lat: point.lat, lng }, zoom);
  const origin = getViewportOrigin(viewport);
  return { x: x - origin.x, y: y - origin.y };
};

export const toPoint = (position, viewport) => {
  const origin = getViewportOrigin(viewport);
  const worldSize = getWorldSize(viewport.zoom);
  const x = (origin.x + position.x) / worldSize - 0.5;
  const y = 0.5 - clamp((origin.y + position.y) / worldSize, 0, 1);
  return {
    lat: (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI,
    lng: wrapLongitude(x * 360),
  };
};

export const isInViewport = (point, viewport, margin = 0) => {
  const { x, y } = toViewportPosition(point, viewport);
  return (
    x === clamp(x, -margin, viewport.width + margin) &&
    y === clamp(y, -margin, viewport.height + margin)
  );
};

export const isInBounds = ({ lat, lng }, { west, south, east, north }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const getLongitudeSpan = (width, zoom) =>
  (360 * width) / getWorldSize(zoom);

/** The part of `viewport` that lies within `bounds`, in layout points. */
export const getCoveredFrame = (viewport, { west, south, east, north }) => {
  const origin = getViewportOrigin(viewport);
  const start = toWorldPixel({ lat: north, lng: west }, viewport.zoom);
  const end = toWorldPixel({ lat: south, lng: east }, viewport.zoom);
  const left = clamp(start.x - origin.x, 0, viewport.width);
  const top = clamp(start.y - origin.y, 0, viewport.height);
  return {
    left,
    top,
    width: clamp(end.x - origin.x, 0, viewport.width) - left,
    height: clamp(end.y - origin.y, 0, viewport.height) - top,
  };
};

/** The tiles that exist under `viewport`, each with its frame in layout points. */
export const getVisibleTiles = (viewport, { bounds, minZoom, maxZoom }) => {
  const { zoom } = viewport;
  const { left, top, width, height } = getCoveredFrame(viewport, bounds);
  if (width * height === 0 || zoom < minZoom - MAX_UNDERZOOM_LEVELS) {
    return [];
  }
  const z = clamp(Math.round(zoom), minZoom, maxZoom);
  const size = TILE_SIZE * 2 ** (zoom - z);
  const origin = getViewportOrigin(viewport);
  const firstColumn = Math.floor((origin.x + left) / size);
  const firstRow = Math.floor((origin.y + top) / size);
  const columnLimit = (origin.x + left + width) / size;
  const rowLimit = (origin.y + top + height) / size;

  const tiles = [];
  for (let y = firstRow; y < rowLimit; y += 1) {
    for (let x = firstColumn; x < columnLimit; x += 1) {
      // An overlap of one point prevents seams between neighbouring tiles.
      const frame = {
        left: x * size - origin.x,
        top: y * size - origin.y,
        width: size + 1,
        height: size + 1,
      };
      tiles.push({ x, y, z, frame });
    }
  }
  return tiles;
};
