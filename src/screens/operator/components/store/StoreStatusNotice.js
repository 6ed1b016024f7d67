import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useOwnStore } from '../../../../hooks/useOwnStore';
import { isStoreClosed } from '../../../../utils/storeHours';

/** Says why the operator's store is not selling, if it is not. */
const StoreStatusNotice = () => {
  const { t } = useTranslation('storeSetup');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { data: store } = useOwnStore();

  if (store.status === 'draft') {
    // Onboarding is unfinished, or the processor has restricted the account since.
    const reason = store.hasPayoutAccount ? 'payoutsPending' : 'draft';
    return (
      <Notice
        tone="warning"
        icon="bank-outline"
        title={t(`status.${reason}Title`)}
        message={t(`status.${reason}Message`)}
        actionTitle={t('payouts.start')}
        onActionPress={() => navigation.navigate('StoreSetup')}
      />
    );
  }
  if (store.status === 'suspended') {
    return (
      <Notice
        title={t('status.suspendedTitle')}
        message={t('status.suspendedMessage')}
        actionTitle={t('status.contactSupport')}
        onActionPress={() => navigation.navigate('SupportThreads')}
      />
    );
  }
  return isStoreClosed(store) ? (
    <Notice
      tone="info"
      icon="calendar-remove-outline"
      message={t('status.closed', { date: formatDate(store.closedUntil) })}
    />
  ) : null;
};

export default StoreStatusNotice;
