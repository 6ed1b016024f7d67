import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import PlaceEntry from './components/location/PlaceEntry';
import { useSearchArea } from './hooks/useSearchArea';

const ChangeLocationScreen = ({ navigation }) => {
  const { t } = useTranslation('location');
  const { place } = useSearchArea();

  // A slow position fix can arrive after the user has left the screen.
  const goBackIfFocused = () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={t('change.title')}
      subtitle={t('change.subtitle', { place })}
    >
      <PlaceEntry onPlaceChange={goBackIfFocused} />
    </Screen>
  );
};

export default ChangeLocationScreen;
