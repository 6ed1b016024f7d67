import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  FieldFrame,
  FormDateTimeField,
  SwitchRow,
  useFieldError,
} from '../../../../components';
import FieldRow from '../form/FieldRow';
import FormSection from '../form/FormSection';
import PickupWindowFields from '../form/PickupWindowFields';

const MIN_DATE_FIELD_WIDTH = 140;

const PickupSection = ({ timeZone }) => {
  const { t } = useTranslation('storeListings');
  const { values, setValues } = useFormikContext();
  const cutoffError = useFieldError('availableUntilTime');

  const toggleEarlyCutoff = hasEarlyCutoff =>
    setValues({
      ...values,
      hasEarlyCutoff,
      availableUntilDate: values.pickupDate,
      availableUntilTime: values.pickupStartTime,
    });

  return (
    <FormSection
      title={t('editor.pickupSection')}
      fieldNames={['pickupStartTime', 'pickupEndTime', 'availableUntilTime']}
    >
      <PickupWindowFields timeZone={timeZone} />
      <FieldFrame error={values.hasEarlyCutoff ? undefined : cutoffError}>
        <SwitchRow
          title={t('editor.earlyCutoff')}
          subtitle={t('editor.earlyCutoffHint')}
          value={values.hasEarlyCutoff}
          onChange={toggleEarlyCutoff}
        />
      </FieldFrame>
      {values.hasEarlyCutoff && (
        <FieldRow minColumnWidth={MIN_DATE_FIELD_WIDTH}>
          <FormDateTimeField
            name="availableUntilDate"
            mode="date"
            label={t('editor.availableUntilDate')}
            timeZone={timeZone}
          />
          <FormDateTimeField
            name="availableUntilTime"
            mode="time"
            label={t('editor.availableUntilTime')}
            timeZone={timeZone}
          />
        </FieldRow>
      )}
    </FormSection>
  );
};

export default PickupSection;
