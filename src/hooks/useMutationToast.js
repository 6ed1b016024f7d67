import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlays/ToastProvider';
import { translateFieldError } from '../utils/forms';
import { useErrorMessage } from './useErrorMessage';

/** For mutations without a form, whose field errors have nowhere else to appear. */
export const useMutationToast = () => {
  const { t } = useTranslation('errors');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();

  const describeError = error => {
    const [fieldCode] = Object.values(error.fields ?? {});
    return fieldCode
      ? translateFieldError(t, fieldCode)
      : getErrorMessage(error);
  };

  /** Shows the outcome of `request`, and resolves to whether it succeeded. */
  const reportMutation = async (request, successMessage) => {
    const { error } = await request;
    if (error) {
      showToast(describeError(error), { tone: 'error' });
    } else {
      showToast(successMessage);
    }
    return !error;
  };

  return reportMutation;
};
