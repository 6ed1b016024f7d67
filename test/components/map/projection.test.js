import {
  getVisibleTiles,
  toPoint,
  toViewportPosition,
} from '../../../src/components/map/projection';
import { CENTER, TILE_METADATA } from './fixtures';

const VIEWPORT = { center: CENTER, zoom: 16, width: 300, height: 200 };

test('the center is in the middle of the viewport', () => {
  expect(toViewportPosition(CENTER, VIEWPORT)).toEqual({ x: 150, y: 100 });
});

test('toPoint inverts toViewportPosition', () => {
  const point = toPoint({ x: 20, y: 170 }, VIEWPORT);

  expect(toViewportPosition(point, VIEWPORT)).toEqual({
    x: expect.closeTo(20),
    y: expect.closeTo(170),
  });
});

test('a point across the antimeridian is beside the center', () => {
  const viewport = { ...VIEWPORT, center: { lat: 0, lng: 179.999 } };

  const { x } = toViewportPosition({ lat: 0, lng: -179.999 }, viewport);

  expect(x).toBeCloseTo(243.2, 1);
});

test('tiles use XYZ numbering', () => {
  const viewport = { ...VIEWPORT, zoom: 12, width: 2, height: 2 };

  expect(getVisibleTiles(viewport, TILE_METADATA)).toMatchObject([
    { z: 12, x: 654, y: 1583 },
  ]);
});

test('tiles are enlarged above maxZoom', () => {
  const [tile] = getVisibleTiles({ ...VIEWPORT, zoom: 18 }, TILE_METADATA);

  expect(tile).toMatchObject({ z: 17, frame: { width: 513 } });
});

test.each([
  ['outside the bounds', { center: { lat: 52.52, lng: 13.4 } }],
  ['far below minZoom', { zoom: 5 }],
])('no tile is requested %s', (_description, overrides) => {
  expect(getVisibleTiles({ ...VIEWPORT, ...overrides }, TILE_METADATA)).toEqual(
    [],
  );
});
