import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRedeemEmailLinkMutation } from '../../api';
import { EmptyState, ErrorState, Screen } from '../../components';
import Spinner from '../../components/states/Spinner';
import { selectEmailLink } from '../../redux/sessionSlice';

const INVALID_LINK_CODES = ['invalidEmailLink', 'validationFailed'];

/** On success the root navigator replaces this screen. */
const EmailLinkRedeemScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const { code } = route.params;
  const { verifier, email, isPasswordReset } =
    useSelector(selectEmailLink) ?? {};
  const [redeemEmailLink, { error, isLoading }] = useRedeemEmailLinkMutation();

  const redeemCode = useCallback(() => {
    if (verifier) {
      redeemEmailLink({ code, verifier });
    }
  }, [code, redeemEmailLink, verifier]);

  useEffect(redeemCode, [redeemCode]);

  // The reset drops an earlier EmailLink screen, which still shows "sent".
  const requestNewLink = () =>
    navigation.reset({
      routes: [
        { name: 'SignIn' },
        { name: 'EmailLink', params: { email, isPasswordReset } },
      ],
    });

  const renderRefusal = reason => (
    <EmptyState
      pose="error"
      title={t(`redeem.${reason}.title`)}
      message={t(`redeem.${reason}.message`)}
      actionTitle={t('redeem.requestNewLink')}
      onActionPress={requestNewLink}
    />
  );

  const renderState = () => {
    if (!verifier) {
      return renderRefusal('otherDevice');
    }
    if (isLoading || !error) {
      return (
        <EmptyState pose="base" title={t('redeem.pending')}>
          <Spinner />
        </EmptyState>
      );
    }
    return INVALID_LINK_CODES.includes(error.code) ? (
      renderRefusal('expired')
    ) : (
      <ErrorState error={error} onRetry={redeemCode} />
    );
  };

  return <Screen title={t('emailLink.signIn.title')}>{renderState()}</Screen>;
};

export default EmailLinkRedeemScreen;
