import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../components';

/**
 * Asks before the screen is left while `isDirty`. Returns `allowLeave`, for a
 * screen that navigates away after saving and before it renders again.
 */
export const useLeaveConfirmation = isDirty => {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const dialog = useDialog();
  const isLeaveAllowedRef = useRef(false);

  const confirmLeave = () =>
    dialog.confirm({
      title: t('leaveConfirmation.title'),
      message: t('leaveConfirmation.message'),
      confirmTitle: t('leaveConfirmation.discard'),
      cancelTitle: t('leaveConfirmation.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    if (isLeaveAllowedRef.current || (await confirmLeave())) {
      navigation.dispatch(action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
};
