import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSetFollowMutation } from '../../../api';
import { useToast } from '../../../components';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { selectUser } from '../../../redux/sessionSlice';

/** Returns a function that follows or unfollows `store` and reports the outcome. */
export const useSetFollow = store => {
  const { t } = useTranslation('browse');
  const { showToast } = useToast();
  const showError = useErrorToast();
  const { requestPermission } = useNotificationPermission();
  const isPushEnabled = useSelector(state => selectUser(state)?.pushEnabled);
  const [setFollow] = useSetFollowMutation();

  return async isFollowing => {
    const { error } = await setFollow({ storeId: store.id, isFollowing });
    if (error) {
      showError(error);
    } else if (isFollowing) {
      const hasAlerts =
        isPushEnabled && (await requestPermission()) === 'granted';
      showToast(
        hasAlerts
          ? t('follow.followed', { store: store.name })
          : t('follow.followedWithoutAlerts', { store: store.name }),
      );
    }
  };
};
