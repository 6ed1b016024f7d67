import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesProvider';
import { placeChanged, selectPlace } from '../../redux/locationSlice';
import { getDistanceKm } from '../../utils/distance';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

// GPS noise must not reload Home or invalidate its offline copy.
const MIN_MOVE_KM = 0.2;

const isDevicePlace = place => place?.source === 'device';

const refreshDevicePlace =
  ({ location, permissions }) =>
  async (dispatch, getState) => {
    if (
      !isDevicePlace(selectPlace(getState())) ||
      (await permissions.checkPermission('location')) !== 'granted'
    ) {
      return;
    }
    const { point } = await location.getCurrentPosition({ canPrompt: false });
    // The user may have chosen a place, or signed out, during the wait.
    const place = selectPlace(getState());
    if (
      point &&
      isDevicePlace(place) &&
      getDistanceKm(place.point, point) >= MIN_MOVE_KM
    ) {
      dispatch(placeChanged({ point, name: null, source: 'device' }));
    }
  };

/** Moves a place that came from the device with it, on each start and resume. */
export const useDevicePlace = () => {
  const dispatch = useDispatch();
  const services = useServices();
  const isActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isActive && isOnline) {
      dispatch(refreshDevicePlace(services));
    }
  }, [dispatch, isActive, isOnline, services]);
};
