import { useSelector } from 'react-redux';

import { useServices } from '../context/ServicesProvider';
import { getSupportedLanguage } from '../i18n';
import { selectLanguageOverride } from '../redux/deviceSlice';

/** Returns the user's chosen language, or else the device's. */
export const useLanguage = () => {
  const { device } = useServices();
  const languageOverride = useSelector(selectLanguageOverride);
  return languageOverride ?? getSupportedLanguage(device.getLocale());
};
