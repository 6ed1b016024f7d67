import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components';

const AuthenticationActions = ({ checkout }) => {
  const { t } = useTranslation('checkout');

  return (
    <>
      <Button
        title={t('authentication.check')}
        isLoading={checkout.isBusy}
        onPress={checkout.checkAuthentication}
      />
      <Button
        title={t('authentication.open')}
        variant="secondary"
        icon="open-in-new"
        disabled={checkout.isBusy}
        onPress={checkout.reopenAuthentication}
      />
      <Button
        title={t('authentication.cancel')}
        variant="text"
        isCompact
        disabled={checkout.isBusy}
        onPress={checkout.cancelAuthentication}
      />
    </>
  );
};

export default AuthenticationActions;
