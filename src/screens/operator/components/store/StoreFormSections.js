import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField } from '../../../../components';
import { STORE_TYPES, STORE_TYPE_ICONS } from '../../../../utils/enums';
import {
  MAX_INSTRUCTIONS_LENGTH,
  MAX_NAME_LENGTH,
} from '../../forms/storeForm';
import FormChips from '../form/FormChips';
import FormSection from '../form/FormSection';
import TimeRangeFields from '../form/TimeRangeFields';
import AddressFields from './AddressFields';
import RegionFields from './RegionFields';

/** `store` is absent during setup. */
const StoreFormSections = ({ store }) => {
  const { t } = useTranslation('storeSetup');

  return (
    <>
      <FormSection
        title={t('details.title')}
        fieldNames={['name', 'type', 'phone']}
      >
        <FormField
          name="name"
          label={t('details.name')}
          icon="storefront-outline"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          textContentType="organizationName"
          enterKeyHint="done"
        />
        <FormChips
          name="type"
          label={t('details.type')}
          chipStyle={styles.typeChip}
          options={STORE_TYPES.map(type => ({
            value: type,
            label: t(`common:storeTypes.${type}`),
            icon: STORE_TYPE_ICONS[type],
          }))}
        />
        <FormField
          name="phone"
          label={t('details.phone')}
          hint={t('details.phoneHint')}
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
        />
      </FormSection>
      <FormSection
        title={t('address.title')}
        fieldNames={['address', 'point', 'countryCode', 'timeZone']}
      >
        <AddressFields />
        <RegionFields
          lockedCountryCode={store?.hasPayoutAccount ? store.countryCode : null}
        />
      </FormSection>
      <FormSection
        title={t('pickup.title')}
        fieldNames={['defaultPickupEnd', 'pickupInstructions']}
      >
        <TimeRangeFields
          startName="defaultPickupStart"
          endName="defaultPickupEnd"
          // A time of day without a date reads the same in every zone.
          timeZone={store?.timeZone ?? 'UTC'}
        />
        <FormField
          name="pickupInstructions"
          label={t('pickup.instructions')}
          placeholder={t('pickup.instructionsPlaceholder')}
          maxLength={MAX_INSTRUCTIONS_LENGTH}
          multiline
          hasCounter
        />
      </FormSection>
    </>
  );
};

const styles = StyleSheet.create({
  typeChip: { flexGrow: 1, minWidth: '45%' },
});

export default StoreFormSections;
