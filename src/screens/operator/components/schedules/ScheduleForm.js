import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormDateTimeField,
  FormField,
} from '../../../../components';
import FormScreen from '../../../../components/form/FormScreen';
import SubmitButton from '../../../../components/form/SubmitButton';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useScheduleForm } from '../../hooks/useScheduleForm';
import FormSection from '../form/FormSection';
import TimeRangeFields from '../form/TimeRangeFields';
import ItemSummary from '../listings/ItemSummary';
import WeekdayField from './WeekdayField';

const ScheduleForm = ({ title, store, listing, schedule }) => {
  const { t } = useTranslation('storeListings');
  const { formatMoney } = useFormatters();
  const { formik, confirmDeletion } = useScheduleForm({
    store,
    listing,
    schedule,
  });

  return (
    <FormScreen
      formik={formik}
      title={title}
      subtitle={store.name}
      footer={<SubmitButton title={t('schedules.save')} />}
    >
      <Card>
        <ItemSummary
          listing={listing}
          subtitle={formatMoney(listing.priceCents, listing.currency)}
        />
      </Card>
      <FormSection fieldNames={['weekdays', 'quantity']}>
        <WeekdayField />
        <FormField
          name="quantity"
          label={t('schedules.quantity')}
          icon="package-variant-closed"
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      </FormSection>
      <FormSection fieldNames={['pickupEndTime', 'publishTime']}>
        <TimeRangeFields timeZone={store.timeZone} />
        <FormDateTimeField
          name="publishTime"
          mode="time"
          label={t('schedules.publishTime')}
          hint={t('schedules.publishTimeHint')}
          timeZone={store.timeZone}
        />
      </FormSection>
      {schedule && (
        <Button
          title={t('schedules.delete')}
          variant="dangerText"
          icon="trash-can-outline"
          onPress={confirmDeletion}
        />
      )}
    </FormScreen>
  );
};

export default ScheduleForm;
