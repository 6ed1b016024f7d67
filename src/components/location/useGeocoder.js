import { useLazyGeocodeQuery } from '../../api';
import { useServices } from '../../context/ServicesProvider';
import { useLanguage } from '../../hooks/useLanguage';

// The region is the two-letter subtag after the language and optional script.
const REGION_SUBTAG = /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i;

export const useGeocoder = () => {
  const { device } = useServices();
  const language = useLanguage();
  const [fetchCandidates] = useLazyGeocodeQuery();

  /** Resolves the candidates for `text`, those in the device's region first. */
  const geocode = text =>
    fetchCandidates({
      query: text.trim(),
      language,
      countryCode: REGION_SUBTAG.exec(device.getLocale())?.[1].toUpperCase(),
    }).unwrap();

  return { geocode };
};
