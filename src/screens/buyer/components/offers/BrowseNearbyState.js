import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';

/** An empty state whose next step is Home. */
const BrowseNearbyState = stateProps => {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();

  return (
    <EmptyState
      actionTitle={t('browseNearby')}
      onActionPress={() =>
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
      }
      {...stateProps}
    />
  );
};

export default BrowseNearbyState;
