import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that maps an API error, if any, to user-facing text. */
export const useErrorMessage = () => {
  const { t } = useTranslation('errors');

  return useCallback(
    error => (error ? t([`api.${error.code}`, 'api.unknown']) : undefined),
    [t],
  );
};
