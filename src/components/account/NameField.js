import { useTranslation } from 'react-i18next';

import FormField from '../form/FormField';

const NameField = fieldProps => {
  const { t } = useTranslation('auth');

  return (
    <FormField
      name="displayName"
      label={t('fields.name')}
      hint={t('fields.nameHint')}
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default NameField;
