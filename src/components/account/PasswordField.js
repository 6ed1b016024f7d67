import { useTranslation } from 'react-i18next';

import FormField from '../form/FormField';

/** `isNew` lets a password manager suggest a password instead of filling one. */
const PasswordField = ({ isNew = false, ...fieldProps }) => {
  const { t } = useTranslation('auth');

  return (
    <FormField
      name="password"
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint') : undefined}
      icon="lock-outline"
      isPassword
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...fieldProps}
    />
  );
};

export default PasswordField;
