import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  InfoRow,
  Notice,
  Screen,
} from '../../../../components';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { usePayoutSetup } from '../../hooks/usePayoutSetup';
import SetupProgress from './SetupProgress';
import StoreStatusNotice from './StoreStatusNotice';

const PayoutStep = ({ store }) => {
  const { t } = useTranslation('storeSetup');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { formatNumber } = useFormatters();
  const payoutSetup = usePayoutSetup(store);

  if (store.status === 'suspended') {
    return (
      <Screen title={store.name}>
        <StoreStatusNotice />
      </Screen>
    );
  }

  const footer = (
    <>
      <Notice message={getErrorMessage(payoutSetup.error)} />
      <Button
        title={
          store.hasPayoutAccount ? t('payouts.resume') : t('payouts.start')
        }
        icon="open-in-new"
        disabled={!isOnline}
        isLoading={payoutSetup.isChecking}
        onPress={payoutSetup.openOnboarding}
      />
    </>
  );

  return (
    <Screen
      title={t('setup.title')}
      subtitle={t('setup.payoutStep')}
      headerContent={<SetupProgress stepNumber={2} />}
      footer={footer}
    >
      {payoutSetup.isIncomplete && (
        <Notice
          tone="warning"
          title={t('payouts.incompleteTitle')}
          message={t('payouts.incompleteMessage')}
          actionTitle={t('payouts.checkAgain')}
          onActionPress={payoutSetup.checkStatus}
        />
      )}
      <Card>
        <InfoRow
          icon="check"
          tone="success"
          title={store.name}
          subtitle={store.address}
        />
      </Card>
      <Card>
        <AppText variant="sectionTitle">{t('payouts.title')}</AppText>
        <AppText color="mutedText">{t('payouts.message')}</AppText>
        <InfoRow
          icon="bank-outline"
          title={t('payouts.bankTitle')}
          subtitle={t('payouts.bankMessage')}
        />
        <InfoRow
          icon="shield-check-outline"
          title={t('payouts.privacyTitle')}
          subtitle={t('payouts.privacyMessage')}
        />
        <InfoRow
          icon="sale-outline"
          title={t('payouts.feeTitle', {
            percent: formatNumber(store.platformFeePercent),
          })}
          subtitle={t('payouts.feeMessage')}
        />
      </Card>
      <Button
        title={t('payouts.later')}
        variant="text"
        onPress={navigation.goBack}
      />
    </Screen>
  );
};

export default PayoutStep;
