import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLoginMutation } from '../../api';
import { Button, Notice, Screen } from '../../components';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import {
  getNextKeyProps,
  getSubmitKeyProps,
} from '../../components/form/returnKeys';
import SubmitButton from '../../components/form/SubmitButton';
import MascotHeader from '../../components/layout/MascotHeader';
import { useApiForm } from '../../hooks/useApiForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { spacing } from '../../theme';
import { validateSignIn } from '../../utils/accountValidators';
import PromptLink from './components/PromptLink';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const passwordRef = useRef(null);
  const [login] = useLoginMutation();
  const { formik } = useApiForm({
    initialValues: { email: '', password: '' },
    validate: validateSignIn,
    save: values => login({ ...values, email: values.email.trim() }),
    hasLeaveConfirmation: false,
  });
  const { email } = formik.values;

  return (
    <FormikProvider value={formik}>
      <Screen
        header={
          <MascotHeader
            title={t('common:appName')}
            titleVariant="display"
            message={t('signIn.tagline')}
          />
        }
      >
        <EmailField {...getNextKeyProps(passwordRef)} />
        <PasswordField ref={passwordRef} {...getSubmitKeyProps(formik)} />
        <Button
          title={t('signIn.forgotPassword')}
          variant="text"
          isCompact
          onPress={() =>
            navigation.navigate('EmailLink', { email, isPasswordReset: true })
          }
          style={styles.forgotPassword}
        />
        <Notice message={getErrorMessage(formik.status)} />
        <SubmitButton title={t('signIn.submit')} />
        <Button
          title={t('signIn.emailLink')}
          variant="secondary"
          icon="email-fast-outline"
          onPress={() => navigation.navigate('EmailLink', { email })}
        />
        <PromptLink
          prompt={t('signIn.signUpPrompt')}
          title={t('signIn.signUp')}
          onPress={() => navigation.navigate('SignUp', { email })}
        />
      </Screen>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
});

export default SignInScreen;
