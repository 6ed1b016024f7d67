import { useTranslation } from 'react-i18next';

import FormField from '../form/FormField';

const EmailField = fieldProps => {
  const { t } = useTranslation('auth');

  return (
    <FormField
      name="email"
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default EmailField;
