import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';

const PREVIOUS_GROUPS = { confirmed: 'new', ready: 'confirmed', done: 'ready' };

const EmptyOrders = ({ group, onGroupChange }) => {
  const { t } = useTranslation('storeOrders');
  const navigation = useNavigation();

  return (
    <EmptyState
      pose={group === 'new' ? 'base' : 'empty'}
      title={t(`empty.${group}.title`)}
      message={t(`empty.${group}.message`)}
      actionTitle={t(`empty.${group}.action`)}
      onActionPress={() =>
        group === 'new'
          ? navigation.navigate('StoreListings')
          : onGroupChange(PREVIOUS_GROUPS[group])
      }
    />
  );
};

export default EmptyOrders;
