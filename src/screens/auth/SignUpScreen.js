import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegisterMutation } from '../../api';
import { Card, InfoRow } from '../../components';
import EmailField from '../../components/account/EmailField';
import NameField from '../../components/account/NameField';
import PasswordField from '../../components/account/PasswordField';
import FormScreen from '../../components/form/FormScreen';
import {
  getNextKeyProps,
  getSubmitKeyProps,
} from '../../components/form/returnKeys';
import SubmitButton from '../../components/form/SubmitButton';
import { useApiForm } from '../../hooks/useApiForm';
import { useLanguage } from '../../hooks/useLanguage';
import { validateSignUp } from '../../utils/accountValidators';
import PromptLink from './components/PromptLink';

const SignUpScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  const [register] = useRegisterMutation();
  const { formik, allowLeave } = useApiForm({
    initialValues: {
      displayName: '',
      email: route.params?.email ?? '',
      password: '',
    },
    validate: validateSignUp,
    save: values =>
      register({ ...values, email: values.email.trim(), language }),
  });

  const openSignIn = () => {
    allowLeave();
    navigation.popTo('SignIn');
  };

  return (
    <FormScreen
      formik={formik}
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      footer={<SubmitButton title={t('signUp.submit')} />}
    >
      <NameField {...getNextKeyProps(emailRef)} />
      <EmailField ref={emailRef} {...getNextKeyProps(passwordRef)} />
      <PasswordField ref={passwordRef} isNew {...getSubmitKeyProps(formik)} />
      <PromptLink
        prompt={t('signUp.signInPrompt')}
        title={t('signIn.submit')}
        onPress={openSignIn}
      />
      <Card>
        <InfoRow
          icon="basket-outline"
          title={t('signUp.buyerTitle')}
          subtitle={t('signUp.buyerMessage')}
        />
        <InfoRow
          icon="storefront-outline"
          title={t('signUp.operatorTitle')}
          subtitle={t('signUp.operatorMessage')}
        />
      </Card>
    </FormScreen>
  );
};

export default SignUpScreen;
