import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateScheduleMutation } from '../../../../api';
import {
  AppText,
  Card,
  Divider,
  Icon,
  SwitchRow,
  Tag,
  Touchable,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useMutationToast } from '../../../../hooks/useMutationToast';
import { getStoreDate } from '../../../../utils/storeHours';
import { WEEKDAYS } from '../../forms/scheduleForm';
import { toPickupWindow } from '../../forms/windowForm';
import ItemSummary from '../listings/ItemSummary';

const ScheduleCard = ({ schedule, store }) => {
  const { t } = useTranslation('storeListings');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const reportMutation = useMutationToast();
  const [updateSchedule, { isLoading }] = useUpdateScheduleMutation();
  const { id: scheduleId, listing, weekdays, nextPublishAt } = schedule;
  const { timeZone } = store;
  const today = getStoreDate(store);
  const isDueToday =
    nextPublishAt !== null && getStoreDate(store, nextPublishAt) === today;

  const days =
    weekdays.length === WEEKDAYS.length
      ? t('schedules.everyDay')
      : weekdays.map(weekday => formatters.formatWeekday(weekday)).join(', ');
  const details = t('schedules.details', {
    quantity: schedule.quantity,
    price: formatters.formatMoney(listing.priceCents, listing.currency),
    window: formatters.formatTimeRange(
      toPickupWindow({ ...schedule, pickupDate: today }, timeZone),
      timeZone,
    ),
  });
  const stoppedLabel =
    store.status === 'active'
      ? t('schedules.stoppedByUseBy')
      : t('schedules.stopped');

  const skipToday = isSkippedToday =>
    reportMutation(
      updateSchedule({ scheduleId, isSkippedToday }),
      isSkippedToday ? t('schedules.skipped') : t('schedules.restored'),
    );

  return (
    <Card>
      <Touchable
        aria-label={`${listing.title}, ${days}, ${details}`}
        onPress={() => navigation.navigate('ScheduleEditor', { scheduleId })}
      >
        <ItemSummary
          listing={listing}
          subtitle={days}
          trailing={<Icon name="chevron-right" color="mutedText" />}
        >
          <AppText variant="secondary" color="mutedText">
            {details}
          </AppText>
        </ItemSummary>
      </Touchable>
      {nextPublishAt ? (
        <Tag
          icon="clock-outline"
          label={t('schedules.next', {
            time: formatters.formatDateTime(nextPublishAt, timeZone),
          })}
        />
      ) : (
        <Tag icon="alert-outline" tone="warning" label={stoppedLabel} />
      )}
      {(isDueToday || schedule.isSkippedToday) && (
        <>
          <Divider />
          <SwitchRow
            title={t('schedules.skipToday')}
            value={schedule.isSkippedToday}
            disabled={isLoading}
            onChange={skipToday}
          />
        </>
      )}
    </Card>
  );
};

export default memo(ScheduleCard);
