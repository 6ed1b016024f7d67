import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';
import { useOwnStore } from '../../../../hooks/useOwnStore';

const PREVIOUS_GROUPS = { confirmed: 'new', ready: 'confirmed', done: 'ready' };

const EmptyOrders = ({ group, onGroupChange }) => {
  const { t } = useTranslation('storeOrders');
  const navigation = useNavigation();
  const { data: store } = useOwnStore();

  // The store's status notice above holds the next step.
  if (group === 'new' && store.status !== 'active') {
    return (
      <EmptyState
        title={t('empty.inactive.title')}
        message={t('empty.inactive.message')}
      />
    );
  }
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
