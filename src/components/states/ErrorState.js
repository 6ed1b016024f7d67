import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry, ...stateProps }) => {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  const isOffline = error?.code === 'networkError';
  useAnnouncement(message);

  return (
    <EmptyState
      pose={isOffline ? 'offline' : 'error'}
      title={isOffline ? t('states.offlineTitle') : t('states.errorTitle')}
      message={message}
      actionTitle={onRetry && t('actions.retry')}
      onActionPress={onRetry}
      {...stateProps}
    />
  );
};

export default ErrorState;
