import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Screen } from '../../components';
import { locationPromptDismissed } from '../../redux/locationSlice';
import LocationHero from './components/location/LocationHero';
import PlaceEntry from './components/location/PlaceEntry';

const LocationPromptScreen = () => {
  const { t } = useTranslation('location');
  const dispatch = useDispatch();

  return (
    <Screen header={<LocationHero />}>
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
