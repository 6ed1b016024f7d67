import Geolocation, { PositionError } from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 60_000,
};

const STATUS_BY_ERROR_CODE = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.TIMEOUT]: 'timeout',
};

/**
 * Reads the position once. The caller requests the permission first.
 * With `canPrompt`, Android offers to turn on location services that are off.
 */
export const getCurrentPosition = ({ canPrompt = true } = {}) =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'success',
          point: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({ status: STATUS_BY_ERROR_CODE[code] ?? 'unavailable' }),
      { ...POSITION_OPTIONS, showLocationDialog: canPrompt },
    );
  });
