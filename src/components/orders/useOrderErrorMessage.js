import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Like useErrorMessage, but a stale action names the order's current status. */
export const useOrderErrorMessage = () => {
  const { t } = useTranslation('storeOrders');
  const getErrorMessage = useErrorMessage();

  return error =>
    error?.code === 'invalidTransition' && error.details?.status
      ? t('currentStatus', {
          status: t(
            `common:orderStatuses.${error.details.status}`,
          ).toLowerCase(),
        })
      : getErrorMessage(error);
};
