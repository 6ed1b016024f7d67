import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../../components';
import { selectPlace } from '../../redux/locationSlice';
import NearbyOffers from './components/home/NearbyOffers';
import PlaceEntry from './components/location/PlaceEntry';
import CartButton from './components/offers/CartButton';

const HomeScreen = () => {
  const { t } = useTranslation('location');
  const hasPlace = useSelector(state => selectPlace(state) !== null);

  return hasPlace ? (
    <NearbyOffers />
  ) : (
    <Screen
      title={t('entry.title')}
      subtitle={t('entry.message')}
      actions={<CartButton />}
    >
      <PlaceEntry />
    </Screen>
  );
};

export default HomeScreen;
