import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, useDialog } from '../../../../components';
import { signOut } from '../../../../redux/signOut';

const SignOutButton = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const dialog = useDialog();

  const confirmSignOut = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('signOut.question'),
      message: t('signOut.message'),
      confirmTitle: t('signOut.title'),
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };

  return (
    <Button
      title={t('signOut.title')}
      variant="secondary"
      icon="logout"
      onPress={confirmSignOut}
    />
  );
};

export default SignOutButton;
