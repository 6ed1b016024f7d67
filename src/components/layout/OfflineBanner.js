import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import Notice from '../Notice';

const OfflineBanner = ({ message, style }) => {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Notice
      tone="warning"
      icon="wifi-off"
      title={message ?? t('states.offlineBanner')}
      style={style}
    />
  );
};

export default OfflineBanner;
