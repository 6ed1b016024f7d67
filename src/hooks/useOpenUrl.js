import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import { useServices } from '../context/ServicesProvider';

/** Returns a function that opens a URL outside the app and reports a failure. */
export const useOpenUrl = () => {
  const { t } = useTranslation('account');
  const { linking } = useServices();
  const { showToast } = useToast();

  return async url => {
    try {
      await linking.openUrl(url);
    } catch {
      showToast(t('linkFailed'), { tone: 'error' });
    }
  };
};
