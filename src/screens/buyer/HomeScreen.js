import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../../components';
import MascotHeader from '../../components/layout/MascotHeader';
import { selectPlace } from '../../redux/locationSlice';
import NearbyOffers from './components/home/NearbyOffers';
import PlaceEntry from './components/location/PlaceEntry';

const HomeScreen = () => {
  const { t } = useTranslation('location');
  const hasPlace = useSelector(state => selectPlace(state) !== null);

  return hasPlace ? (
    <NearbyOffers />
  ) : (
    <Screen
      header={
        <MascotHeader title={t('entry.title')} message={t('entry.message')} />
      }
    >
      <PlaceEntry />
    </Screen>
  );
};

export default HomeScreen;
