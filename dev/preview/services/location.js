const SIMULATED_POSITION_KEY = 'preview:position';

export const getSimulatedPosition = () =>
  JSON.parse(localStorage.getItem(SIMULATED_POSITION_KEY));

/** `point` replaces the browser's position; null restores it. */
export const setSimulatedPosition = point =>
  localStorage.setItem(SIMULATED_POSITION_KEY, JSON.stringify(point));

const getErrorStatus = error =>
  ({
    [error.PERMISSION_DENIED]: 'denied',
    [error.POSITION_UNAVAILABLE]: 'unavailable',
    [error.TIMEOUT]: 'timeout',
  })[error.code];

const getBrowserPosition = () =>
  new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude: lat, longitude: lng } }) =>
        resolve({ status: 'success', point: { lat, lng } }),
      error => resolve({ status: getErrorStatus(error) }),
      { timeout: 15_000, maximumAge: 60_000 },
    );
  });

export const getCurrentPosition = async () => {
  const point = getSimulatedPosition();
  return point ? { status: 'success', point } : getBrowserPosition();
};
