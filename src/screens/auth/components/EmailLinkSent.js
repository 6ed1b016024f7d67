import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Notice, useToast } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { spacing } from '../../../theme';
import { useEmailLinkRequest } from '../hooks/useEmailLinkRequest';

const EmailLinkSent = ({ email, isPasswordReset, onChangeEmail }) => {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { requestLink, error } = useEmailLinkRequest(isPasswordReset);
  const message = t('emailLink.sentMessage', { email });
  useAnnouncement(message);

  const resendLink = async () => {
    const { data } = await requestLink(email);
    if (data) {
      showToast(t('emailLink.resent'));
    }
  };

  return (
    <EmptyState
      pose="success"
      title={t('emailLink.sentTitle')}
      message={message}
    >
      <Notice
        tone="info"
        message={t('emailLink.spamHint')}
        style={styles.hint}
      />
      <Notice message={getErrorMessage(error)} />
      <Button
        title={t('emailLink.resend')}
        variant="secondary"
        onPress={resendLink}
      />
      <Button
        title={t('emailLink.changeEmail')}
        variant="text"
        onPress={onChangeEmail}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  hint: { marginVertical: spacing.sm },
});

export default EmailLinkSent;
