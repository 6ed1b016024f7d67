import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Screen } from '../../components';
import MascotHeader from '../../components/layout/MascotHeader';
import { locationPromptDismissed } from '../../redux/locationSlice';
import PlaceEntry from './components/location/PlaceEntry';

const LocationPromptScreen = () => {
  const { t } = useTranslation('location');
  const dispatch = useDispatch();

  return (
    <Screen
      header={
        <MascotHeader title={t('prompt.title')} message={t('prompt.message')} />
      }
    >
      <PlaceEntry />
      <Button
        title={t('prompt.skip')}
        variant="text"
        onPress={() => dispatch(locationPromptDismissed())}
      />
    </Screen>
  );
};

export default LocationPromptScreen;
