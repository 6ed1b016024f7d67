import { useErrorToast } from './useErrorToast';
import { useOpenUrl } from './useOpenUrl';

/** Returns a function that opens the signed `{url}` that `request` resolves to. */
export const useOpenDownload = () => {
  const showError = useErrorToast();
  const openUrl = useOpenUrl();

  return async request => {
    const { data: link, error } = await request;
    if (error) {
      showError(error);
    } else {
      await openUrl(link.url);
    }
  };
};
