import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Notice } from '../../components';
import PasswordField from '../../components/account/PasswordField';
import FormScreen from '../../components/form/FormScreen';
import {
  getNextKeyProps,
  getSubmitKeyProps,
} from '../../components/form/returnKeys';
import SubmitButton from '../../components/form/SubmitButton';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { usePasswordForm } from './hooks/usePasswordForm';

const PasswordScreen = () => {
  const { t } = useTranslation('account');
  const newPasswordRef = useRef(null);
  const onSaved = useCloseWithToast(t('password.saved'));
  const { formik, needsCurrentPassword } = usePasswordForm(onSaved);

  return (
    <FormScreen
      formik={formik}
      title={
        needsCurrentPassword
          ? t('password.changeTitle')
          : t('password.setTitle')
      }
      footer={<SubmitButton title={t('password.submit')} />}
    >
      {needsCurrentPassword ? (
        <PasswordField
          name="currentPassword"
          label={t('password.current')}
          hint={t('password.currentHint')}
          {...getNextKeyProps(newPasswordRef)}
        />
      ) : (
        <AppText color="mutedText">{t('password.setMessage')}</AppText>
      )}
      <PasswordField
        ref={newPasswordRef}
        isNew
        label={t('password.new')}
        {...getSubmitKeyProps(formik)}
      />
      <Notice tone="info" icon="devices" message={t('password.otherDevices')} />
    </FormScreen>
  );
};

export default PasswordScreen;
