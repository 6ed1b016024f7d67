import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useGetCountriesQuery, useReverseGeocodeQuery } from '../../../../api';
import { Divider, Notice, useFieldError } from '../../../../components';
import { useLanguage } from '../../../../hooks/useLanguage';
import { isAddressLocated } from '../../forms/storeForm';
import SelectRow from '../form/SelectRow';

const formatTimeZone = timeZone => timeZone.replace(/_/g, ' ');

/** Shows the pin's country and time zone until the operator corrects them. */
const RegionFields = ({ lockedCountryCode }) => {
  const { t } = useTranslation('storeSetup');
  const { values, setValues, setFieldValue } = useFormikContext();
  const countryError = useFieldError('countryCode');
  const timeZoneError = useFieldError('timeZone');
  const isLocated = isAddressLocated(values);
  const countriesQuery = useGetCountriesQuery(useLanguage());
  const { data: town } = useReverseGeocodeQuery(values.point, {
    skip: !isLocated,
  });

  if (!isLocated) {
    return null;
  }
  if (countriesQuery.isError) {
    return (
      <Notice
        message={t('region.loadFailed')}
        actionTitle={t('common:actions.retry')}
        onActionPress={countriesQuery.refetch}
      />
    );
  }

  const countries = countriesQuery.data ?? [];
  const findCountry = code =>
    countries.find(candidate => candidate.countryCode === code);
  const countryCode =
    lockedCountryCode || values.countryCode || town?.countryCode;
  const country = findCountry(countryCode);
  const timeZone =
    values.timeZone ||
    (town && town.countryCode === countryCode ? town.timeZone : '');

  const selectCountry = code => {
    const { timeZones } = findCountry(code);
    setValues({
      ...values,
      countryCode: code,
      timeZone: timeZones.length === 1 ? timeZones[0] : '',
    });
  };

  return (
    <>
      <Divider />
      <SelectRow
        icon="earth"
        label={t('region.country')}
        options={countries.map(option => ({
          value: option.countryCode,
          label: option.name,
        }))}
        value={countryCode}
        valueLabel={
          country &&
          t('region.countryValue', {
            name: country.name,
            currency: country.currency,
          })
        }
        error={countryError}
        hint={lockedCountryCode ? t('errors:fields.locked') : undefined}
        disabled={Boolean(lockedCountryCode)}
        onChange={selectCountry}
      />
      <SelectRow
        icon="clock-outline"
        label={t('region.timeZone')}
        options={(country?.timeZones ?? []).map(option => ({
          value: option,
          label: formatTimeZone(option),
        }))}
        value={timeZone}
        valueLabel={formatTimeZone(timeZone)}
        error={timeZoneError}
        disabled={!country}
        onChange={option => setFieldValue('timeZone', option)}
      />
    </>
  );
};

export default RegionFields;
