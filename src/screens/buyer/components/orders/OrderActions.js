import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCancelOrderMutation } from '../../../../api';
import { Button, useDialog } from '../../../../components';
import { useErrorToast } from '../../../../hooks/useErrorToast';
import { useIsOnline } from '../../../../hooks/useIsOnline';

const CANCELLABLE_STATUSES = ['pendingPayment', 'paid'];

const OrderActions = ({ order }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const dialog = useDialog();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const [cancelOrder] = useCancelOrderMutation();

  const confirmCancellation = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmTitle: t('cancel.action'),
      cancelTitle: t('cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await cancelOrder(order.id);
    if (error) {
      showError(error);
    }
  };

  return (
    <>
      <Button
        title={t('detail.getHelp')}
        variant="secondary"
        icon="lifebuoy"
        onPress={() =>
          navigation.navigate('SupportThread', { orderId: order.id })
        }
      />
      {CANCELLABLE_STATUSES.includes(order.status) && (
        <Button
          title={t('cancel.action')}
          variant="dangerText"
          disabled={!isOnline}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
};

export default OrderActions;
