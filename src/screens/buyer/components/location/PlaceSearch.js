import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, TextField } from '../../../../components';
import PlaceCandidateList from '../../../../components/location/PlaceCandidateList';
import { usePlaceSearch } from '../../../../components/location/usePlaceSearch';

const MAX_QUERY_LENGTH = 200;

/** Calls `onSelect` with a geocoding result; the parent spaces the parts. */
const PlaceSearch = ({ onSelect, ...fieldProps }) => {
  const { t } = useTranslation('location');
  const search = usePlaceSearch(onSelect);

  const handleSubmit = () => {
    Keyboard.dismiss();
    search.submit();
  };

  return (
    <>
      <TextField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        icon="magnify"
        value={search.text}
        error={search.errorMessage}
        onChangeText={search.changeText}
        onSubmitEditing={handleSubmit}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="words"
        autoComplete="postal-code"
        autoCorrect={false}
        enterKeyHint="search"
        {...fieldProps}
      />
      {search.candidates ? (
        <PlaceCandidateList
          candidates={search.candidates}
          onSelect={onSelect}
        />
      ) : (
        <Button
          title={t('search.submit')}
          variant="secondary"
          isLoading={search.isSearching}
          onPress={handleSubmit}
        />
      )}
    </>
  );
};

export default PlaceSearch;
