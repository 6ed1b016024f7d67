import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useConfirmOrderMutation,
  useMarkOrderReadyMutation,
} from '../../../../api';
import { Button, useDialog, useToast } from '../../../../components';
import { useOrderErrorMessage } from '../../../../components/orders/useOrderErrorMessage';
import { useIsOnline } from '../../../../hooks/useIsOnline';

const STATUS_ACTIONS = {
  paid: { primary: 'confirm', secondary: 'reject' },
  confirmed: { primary: 'markReady', secondary: 'verify' },
  ready: { primary: 'verify' },
};

/** The buttons that an open order's status allows. */
const StoreOrderActions = ({ order, onReject, onVerify }) => {
  const { t } = useTranslation('storeOrders');
  const { showToast } = useToast();
  const dialog = useDialog();
  const isOnline = useIsOnline();
  const getErrorMessage = useOrderErrorMessage();
  const [confirmOrder] = useConfirmOrderMutation();
  const [markOrderReady] = useMarkOrderReadyMutation();
  const { number } = order;

  const advanceOrder = async (mutate, successMessage) => {
    const { error } = await mutate(order.id);
    if (!error) {
      showToast(successMessage);
    } else if (error.code === 'invalidTransition') {
      dialog.alert({
        title: t('staleTitle', { number }),
        message: getErrorMessage(error),
      });
    } else {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  };

  const actions = {
    reject: onReject,
    verify: onVerify,
    confirm: () => advanceOrder(confirmOrder, t('confirmed', { number })),
    markReady: () => advanceOrder(markOrderReady, t('markedReady', { number })),
  };
  const { primary, secondary } = STATUS_ACTIONS[order.status];

  return (
    <View style={styles.row}>
      {secondary && (
        <Button
          title={t(`actions.${secondary}`)}
          variant="secondary"
          disabled={!isOnline}
          onPress={actions[secondary]}
          style={styles.secondary}
        />
      )}
      <Button
        title={t(`actions.${primary}`)}
        icon={primary === 'verify' ? 'qrcode-scan' : undefined}
        disabled={!isOnline}
        onPress={actions[primary]}
        style={styles.primary}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3 },
});

export default StoreOrderActions;
