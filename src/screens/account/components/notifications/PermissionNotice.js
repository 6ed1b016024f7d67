import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { useServices } from '../../../../context/ServicesProvider';
import { useNotificationPermission } from '../../../../hooks/useNotificationPermission';

const PermissionNotice = () => {
  const { t } = useTranslation('account');
  const { permissions } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const actionProps = {
    denied: {
      actionTitle: t('notifications.allow'),
      onActionPress: requestPermission,
    },
    blocked: {
      actionTitle: t('common:actions.openSettings'),
      onActionPress: permissions.openSettings,
    },
  };

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t(`notifications.permission.${status}`)}
      {...actionProps[status]}
    />
  );
};

export default PermissionNotice;
