import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesProvider';
import { createFormatters } from '../utils/formatters';

export const useFormatters = () => {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const { language } = i18n;

  return useMemo(
    () => createFormatters({ t, language, locale: device.getLocale() }),
    [t, language, device],
  );
};
