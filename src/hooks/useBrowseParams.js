import { useSelector } from 'react-redux';

import { selectPlace } from '../redux/locationSlice';
import { selectUser } from '../redux/sessionSlice';

/** Returns the parameters that every offer list takes from the user. */
export const useBrowseParams = () => {
  const point = useSelector(state => selectPlace(state)?.point);
  const excludedAllergens = useSelector(
    state => selectUser(state)?.excludedAllergens,
  );
  return { lat: point?.lat, lng: point?.lng, excludedAllergens };
};
