import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, EmptyState, Screen } from '../../../../components';
import { linkReceived } from '../../../../redux/linkSlice';
import { selectMode } from '../../../../redux/sessionSlice';

const StoreOpenStep = ({ store }) => {
  const { t } = useTranslation('storeSetup');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const mode = useSelector(selectMode);

  const openListings = () => {
    if (mode === 'operator') {
      navigation.popTo('Tabs', { screen: 'StoreListings' });
    } else {
      // The link router switches the mode and waits for its navigator.
      dispatch(linkReceived('store-listings'));
    }
  };

  return (
    <Screen
      title={t('setup.title')}
      footer={<Button title={t('open.action')} onPress={openListings} />}
    >
      <EmptyState
        pose="success"
        title={t('open.title', { name: store.name })}
        message={t('open.message')}
      />
    </Screen>
  );
};

export default StoreOpenStep;
