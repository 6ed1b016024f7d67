import fs from 'node:fs';
import path from 'node:path';
import places from '../../../dev/demo/places.json';

/** A place inside the bundled map tiles, shared by every test that uses it. */
export const MAP_PLACE = places[0];
export const MAP_CENTER = MAP_PLACE.point;

const KM_PER_LATITUDE_DEGREE = (6371 * Math.PI) / 180;

// Cells of the North Pacific, each more than twice the widest search radius across.
const GRID_START = { lat: 25, lng: -175 };
const GRID_COLUMN_COUNT = 60;
const GRID_STEP_DEGREES = 0.75;

/** Returns the point `distanceKm` north of `point`. */
export const offsetPoint = ({ lat, lng }, distanceKm) => ({
  lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE,
  lng,
});

/** Returns a point that no other test on this stack gets. mkdir is atomic across workers. */
export const allocatePoint = dataDirectory => {
  const claimCell = index =>
    fs.mkdirSync(path.join(dataDirectory, 'points', String(index)), {
      recursive: true,
    }) !== undefined;

  let index = 0;
  while (!claimCell(index)) {
    index += 1;
  }
  return {
    lat:
      GRID_START.lat +
      Math.floor(index / GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
    lng: GRID_START.lng + (index % GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
  };
};
