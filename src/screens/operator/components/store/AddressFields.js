import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  Button,
  FieldFrame,
  FormField,
  Notice,
  useFieldError,
} from '../../../../components';
import LocationFailureNotice from '../../../../components/location/LocationFailureNotice';
import PlaceCandidateList from '../../../../components/location/PlaceCandidateList';
import { useCurrentPosition } from '../../../../components/location/useCurrentPosition';
import { usePlaceSearch } from '../../../../components/location/usePlaceSearch';
import PinMap from '../../../../components/map/PinMap';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { isAddressLocated, MAX_ADDRESS_LENGTH } from '../../forms/storeForm';
import { useStorePin } from '../../hooks/useStorePin';
import { useScrollIntoView } from '../form/useScrollIntoView';

const AddressFields = () => {
  const { t } = useTranslation('storeSetup');
  const { values, setFieldTouched } = useFormikContext();
  const pointError = useFieldError('point');
  const { suggestPin, movePin, relocatePin } = useStorePin();
  const search = usePlaceSearch(suggestPin);
  const { requestPosition, failure } = useCurrentPosition();
  const { viewRef, scrollIntoView } = useScrollIntoView();
  const { isNarrow } = useLayoutSize();
  const isLocated = isAddressLocated(values);
  const needsChoice = isLocated
    ? !values.isPinConfirmed
    : Boolean(search.candidates);

  useEffect(() => {
    if (needsChoice) {
      scrollIntoView();
    }
  }, [needsChoice, scrollIntoView]);

  const findAddress = () => {
    Keyboard.dismiss();
    if (!isLocated) {
      search.submit();
    }
  };

  const pinCurrentPosition = async () => {
    if (!values.address.trim()) {
      setFieldTouched('address');
      return;
    }
    const point = await requestPosition();
    if (point) {
      relocatePin(point);
    }
  };

  const renderSearch = () =>
    search.candidates ? (
      <PlaceCandidateList
        candidates={search.candidates}
        onSelect={suggestPin}
      />
    ) : (
      <Button
        title={t('address.find')}
        variant="secondary"
        icon="map-search-outline"
        isLoading={search.isSearching}
        onPress={findAddress}
      />
    );

  // The notice changes height, so above the map it would move it during a tap.
  const renderMap = () => (
    <>
      <PinMap
        point={values.point}
        address={values.locatedAddress}
        isInteractive
        onPress={movePin}
        style={isNarrow ? styles.compactMap : styles.map}
      />
      {values.isPinConfirmed ? (
        <Notice tone="success" message={t('address.pinConfirmed')} />
      ) : (
        <Notice
          tone="info"
          icon="gesture-tap"
          message={t('address.pinPrompt')}
          actionTitle={t('address.keepPin')}
          onActionPress={() => movePin(values.point)}
        />
      )}
    </>
  );

  return (
    <>
      <View ref={viewRef} collapsable={false}>
        <FormField
          name="address"
          label={t('address.label')}
          hint={t('address.hint')}
          icon="map-marker-outline"
          maxLength={MAX_ADDRESS_LENGTH}
          autoCapitalize="words"
          autoComplete="street-address"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={search.changeText}
          onSubmitEditing={findAddress}
        />
      </View>
      <FieldFrame error={(!isLocated && search.errorMessage) || pointError}>
        {isLocated ? renderMap() : renderSearch()}
      </FieldFrame>
      <Button
        title={t('address.useCurrentPosition')}
        variant="text"
        icon="crosshairs-gps"
        isCompact
        onPress={pinCurrentPosition}
      />
      <LocationFailureNotice failure={failure} />
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 240 },
  compactMap: { height: 160 },
});

export default AddressFields;
