import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../../components';
import { useOrderErrorMessage } from '../../../../components/orders/useOrderErrorMessage';
import { useIsOnline } from '../../../../hooks/useIsOnline';

const VerificationError = ({ verification }) => {
  const { t } = useTranslation('storeOrders');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useOrderErrorMessage();
  const { error, isTypedCodeWrong, confirmAndVerify } = verification;

  if (!error || isTypedCodeWrong) {
    return null;
  }
  const { number, orderId } = error.details ?? {};

  switch (error.code) {
    case 'orderNotConfirmed':
      return (
        <>
          <Notice
            tone="warning"
            title={t('verify.notConfirmed.title', { number })}
            message={t('verify.notConfirmed.message')}
          />
          <Button
            title={t('verify.notConfirmed.action')}
            icon="check-all"
            disabled={!isOnline}
            onPress={confirmAndVerify}
          />
        </>
      );
    case 'alreadyCollected':
      return (
        <Notice
          title={t('verify.alreadyCollected.title', { number })}
          message={t('verify.alreadyCollected.message')}
          actionTitle={t('verify.alreadyCollected.action')}
          onActionPress={() =>
            navigation.navigate('StoreOrderDetail', { orderId })
          }
        />
      );
    case 'invalidTransition':
      return (
        <Notice title={t('verify.closed')} message={getErrorMessage(error)} />
      );
    default:
      return <Notice message={getErrorMessage(error)} />;
  }
};

export default VerificationError;
