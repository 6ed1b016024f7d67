import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import Notice from '../Notice';

/** Marks data as stale after a failed request. Offline, the banner does so. */
const RefreshErrorNotice = ({ onRetry }) => {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return isOnline ? (
    <Notice
      tone="warning"
      message={t('states.refreshFailed')}
      actionTitle={t('actions.retry')}
      onActionPress={onRetry}
    />
  ) : null;
};

export default RefreshErrorNotice;
