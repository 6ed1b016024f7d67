import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useOwnStore } from '../../hooks/useOwnStore';
import CodeEntry from './components/pickup/CodeEntry';
import ExpectedOrderCard from './components/pickup/ExpectedOrderCard';
import HandoverCard from './components/pickup/HandoverCard';
import ScannerPanel from './components/pickup/ScannerPanel';
import VerificationError from './components/pickup/VerificationError';
import { usePickupVerification } from './hooks/usePickupVerification';

const VerifyPickupScreen = ({ navigation, route }) => {
  const { t } = useTranslation('storeOrders');
  const { data: store } = useOwnStore();
  const orderId = route.params?.orderId;
  const clearOrderId = () => navigation.setParams({ orderId: undefined });
  const verification = usePickupVerification({
    orderId,
    onCollected: clearOrderId,
  });
  const { collectedOrder, error, clearResult } = verification;
  const scrollRef = useRef(null);

  // Results appear above the camera, which a small screen may have scrolled to.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [collectedOrder, error]);

  // A tab keeps its params and state, but the next visit is for another customer.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        navigation.setParams({ orderId: undefined });
        clearResult();
      }),
    [clearResult, navigation],
  );

  return (
    <Screen
      title={t('verify.title')}
      subtitle={store.name}
      offlineMessage={t('verify.offline')}
      scrollRef={scrollRef}
      footer={<CodeEntry verification={verification} />}
    >
      {collectedOrder && (
        <HandoverCard
          key={collectedOrder.id}
          order={collectedOrder}
          onDismiss={clearResult}
        />
      )}
      <VerificationError verification={verification} />
      {orderId && (
        <ExpectedOrderCard orderId={orderId} onClear={clearOrderId} />
      )}
      <ScannerPanel
        isVerifying={verification.isVerifying}
        onScan={verification.verifyScannedCode}
      />
    </Screen>
  );
};

export default VerifyPickupScreen;
