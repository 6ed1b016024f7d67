import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetMeQuery } from '../../api';
import { Card, Footnote, Screen } from '../../components';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { selectMode, selectUser } from '../../redux/sessionSlice';
import PermissionNotice from './components/notifications/PermissionNotice';
import PreferenceSwitch from './components/notifications/PreferenceSwitch';

const NotificationSettingsScreen = () => {
  const { t } = useTranslation('account');
  const user = useSelector(selectUser);
  const mode = useSelector(selectMode);
  const { requestPermission } = useNotificationPermission();
  // An unsubscribe link changes the user outside the app.
  useGetMeQuery();

  return (
    <Screen title={t('routes.NotificationSettings')}>
      <Card>
        <PreferenceSwitch
          fieldName="pushEnabled"
          icon="bell-outline"
          title={t('notifications.push')}
          subtitle={t(`notifications.pushSubtitle.${mode}`)}
          onEnabled={requestPermission}
        />
        {user.pushEnabled && <PermissionNotice />}
      </Card>
      <Card>
        <PreferenceSwitch
          fieldName="alertEmailsEnabled"
          icon="email-heart-outline"
          title={t('notifications.alertEmails')}
          subtitle={t('notifications.alertEmailsSubtitle')}
        />
      </Card>
      <Footnote>
        {t('notifications.emailFallback', { email: user.email })}
      </Footnote>
    </Screen>
  );
};

export default NotificationSettingsScreen;
