import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '../../../../components';
import FieldRow from './FieldRow';

const TimeRangeFields = ({
  startName = 'pickupStartTime',
  endName = 'pickupEndTime',
  timeZone,
}) => {
  const { t } = useTranslation('storeListings');
  const { values } = useFormikContext();
  const isOvernight = values[endName] < values[startName];

  return (
    <FieldRow>
      <FormDateTimeField
        name={startName}
        mode="time"
        label={t('window.start')}
        timeZone={timeZone}
      />
      <FormDateTimeField
        name={endName}
        mode="time"
        label={t('window.end')}
        hint={isOvernight ? t('window.nextDay') : undefined}
        timeZone={timeZone}
      />
    </FieldRow>
  );
};

export default TimeRangeFields;
