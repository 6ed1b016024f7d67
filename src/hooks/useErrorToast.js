import { useTranslation } from 'react-i18next';
import { useToast } from '../components';
import { translateFieldError } from '../utils/forms';
import { useErrorMessage } from './useErrorMessage';

/** For requests without a form, whose field errors have nowhere else to appear. */
export const useErrorToast = () => {
  const { t } = useTranslation('errors');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();

  return error => {
    const [fieldCode] = Object.values(error.fields ?? {});
    const message = fieldCode
      ? translateFieldError(t, fieldCode)
      : getErrorMessage(error);
    showToast(message, { tone: 'error' });
  };
};
