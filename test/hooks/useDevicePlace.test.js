import { selectPlace } from '../../src/redux/locationSlice';
import { POINT } from '../fakes/fixtures';
import { changeAppState, renderLifecycle } from '../helpers';

const DISTANT_POINT = { ...POINT, lat: POINT.lat + 0.05 };
const ADJACENT_POINT = { ...POINT, lat: POINT.lat + 0.0005 };

/** Returns the place's point after the app resumes with the device at `point`. */
const resumeAt = async (
  point,
  { source = 'device', permission = 'granted' } = {},
) => {
  const { services, store } = await renderLifecycle({
    place: { point: POINT, name: 'San Francisco', source },
  });
  await changeAppState('background');
  services.permissions.checkPermission.mockResolvedValue(permission);
  services.location.getCurrentPosition.mockResolvedValue(
    point ? { status: 'success', point } : { status: 'timeout' },
  );
  await changeAppState('active');
  return selectPlace(store.getState()).point;
};

test('a place from the device follows it', async () => {
  expect(await resumeAt(DISTANT_POINT)).toEqual(DISTANT_POINT);
});

test.each([
  ['it was typed', DISTANT_POINT, { source: 'manual' }],
  ['the permission was revoked', DISTANT_POINT, { permission: 'denied' }],
  ['the device moved about 50 m', ADJACENT_POINT, {}],
  ['the position times out', null, {}],
])('the place stays if %s', async (_reason, point, options) => {
  expect(await resumeAt(point, options)).toEqual(POINT);
});
