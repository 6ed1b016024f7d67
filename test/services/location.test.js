import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { getCurrentPosition } from '../../src/services/location';

jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

test('returns the position as a point', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 37.77, longitude: -122.45 } }),
  );

  expect(await getCurrentPosition()).toEqual({
    status: 'success',
    point: { lat: 37.77, lng: -122.45 },
  });
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['TIMEOUT', 'timeout'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['PLAY_SERVICE_NOT_AVAILABLE', 'unavailable'],
  ['SETTINGS_NOT_SATISFIED', 'unavailable'],
])('the error %s gives %s', async (errorName, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: PositionError[errorName] }),
  );

  expect(await getCurrentPosition()).toEqual({ status });
});
