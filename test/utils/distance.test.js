import { getDistanceKm } from '../../src/utils/distance';

test.each([
  ['one degree of latitude', { lat: 0, lng: 0 }, { lat: 1, lng: 0 }, 111.2],
  [
    'across the antimeridian',
    { lat: 0, lng: 179.99 },
    { lat: 0, lng: -179.99 },
    2.2,
  ],
])(
  'getDistanceKm measures %s',
  (description, origin, destination, expected) => {
    expect(getDistanceKm(origin, destination)).toBe(expected);
  },
);
