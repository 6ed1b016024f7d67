import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import MenuRow from '../MenuRow';

const MissingItemsRow = ({ onPress }) => {
  const { t } = useTranslation('storeOrders');
  const isOnline = useIsOnline();

  return (
    <MenuRow
      icon="basket-remove-outline"
      title={t('missing.action')}
      subtitle={t('missing.actionHint')}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
};

export default MissingItemsRow;
