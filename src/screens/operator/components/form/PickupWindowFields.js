import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '../../../../components';
import TimeRangeFields from './TimeRangeFields';

const PickupWindowFields = ({ timeZone }) => {
  const { t } = useTranslation('storeListings');
  const [minimumDate] = useState(() => new Date());

  return (
    <>
      <FormDateTimeField
        name="pickupDate"
        mode="date"
        label={t('window.date')}
        minimumDate={minimumDate}
        timeZone={timeZone}
      />
      <TimeRangeFields timeZone={timeZone} />
    </>
  );
};

export default PickupWindowFields;
