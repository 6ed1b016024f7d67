import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectPlace, selectRadiusKm } from '../../../redux/locationSlice';

/** Returns the radius, and the `distance` and `place` texts that describe it. */
export const useSearchArea = () => {
  const { t } = useTranslation('location');
  const { formatDistance } = useFormatters();
  const placeName = useSelector(state => selectPlace(state)?.name);
  const radiusKm = useSelector(selectRadiusKm);

  return {
    radiusKm,
    distance: formatDistance(radiusKm),
    place: placeName ?? t('unnamedPlace'),
  };
};
