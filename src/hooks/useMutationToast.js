import { useToast } from '../components';
import { useErrorToast } from './useErrorToast';

/** Returns a function that shows the outcome of `request` and resolves to whether it succeeded. */
export const useMutationToast = () => {
  const { showToast } = useToast();
  const showError = useErrorToast();

  return async (request, successMessage) => {
    const { error } = await request;
    if (error) {
      showError(error);
    } else {
      showToast(successMessage);
    }
    return !error;
  };
};
