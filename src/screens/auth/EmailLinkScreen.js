import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Screen } from '../../components';
import EmailField from '../../components/account/EmailField';
import FormScreen from '../../components/form/FormScreen';
import { getSubmitKeyProps } from '../../components/form/returnKeys';
import SubmitButton from '../../components/form/SubmitButton';
import { useApiForm } from '../../hooks/useApiForm';
import { validateEmailLinkRequest } from '../../utils/accountValidators';
import EmailLinkSent from './components/EmailLinkSent';
import { useEmailLinkRequest } from './hooks/useEmailLinkRequest';

const EmailLinkScreen = ({ route }) => {
  const { t } = useTranslation('auth');
  const { email = '', isPasswordReset = false } = route.params ?? {};
  const [sentEmail, setSentEmail] = useState(null);
  const { requestLink } = useEmailLinkRequest(isPasswordReset);
  const { formik } = useApiForm({
    initialValues: { email },
    validate: validateEmailLinkRequest,
    save: values => requestLink(values.email),
    onSaved: () => setSentEmail(formik.values.email.trim()),
    hasLeaveConfirmation: false,
  });
  const purpose = isPasswordReset ? 'passwordReset' : 'signIn';
  const title = t(`emailLink.${purpose}.title`);

  if (sentEmail) {
    return (
      <Screen title={title}>
        <EmailLinkSent
          email={sentEmail}
          isPasswordReset={isPasswordReset}
          onChangeEmail={() => setSentEmail(null)}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      formik={formik}
      title={title}
      footer={
        <SubmitButton title={t('emailLink.submit')} icon="email-fast-outline" />
      }
    >
      <AppText color="mutedText">{t(`emailLink.${purpose}.message`)}</AppText>
      <EmailField autoFocus={!email} {...getSubmitKeyProps(formik)} />
    </FormScreen>
  );
};

export default EmailLinkScreen;
