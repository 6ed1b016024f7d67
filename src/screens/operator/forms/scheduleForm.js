import { z } from 'zod';

import { MIN_LEAD_MINUTES } from '../../../utils/pickupWindows';
import {
  createFormSchema,
  findEndTimeError,
  quantitySchema,
} from './validation';
import { toWindowValues } from './windowForm';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const DEFAULT_LEAD_HOURS = 3;

const getMinuteOfDay = time => {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
};

const getDefaultPublishTime = pickupStartTime => {
  const hour = Math.floor(getMinuteOfDay(pickupStartTime) / 60);
  return `${String(Math.max(hour - DEFAULT_LEAD_HOURS, 0)).padStart(2, '0')}:00`;
};

export const createScheduleValues = (listing, timeZone) => {
  const { pickupStartTime, pickupEndTime } = toWindowValues(listing, timeZone);
  return {
    weekdays: [],
    quantity: String(listing.quantityTotal),
    pickupStartTime,
    pickupEndTime,
    publishTime: getDefaultPublishTime(pickupStartTime),
  };
};

export const toScheduleValues = schedule => ({
  weekdays: schedule.weekdays,
  quantity: String(schedule.quantity),
  pickupStartTime: schedule.pickupStartTime,
  pickupEndTime: schedule.pickupEndTime,
  publishTime: schedule.publishTime,
});

export const toScheduleBody = values => ({
  ...values,
  quantity: Number(values.quantity),
});

export const scheduleSchema = createFormSchema(
  {
    weekdays: z.array(z.number()).min(1, 'storeListings:errors.weekdays'),
    quantity: quantitySchema,
  },
  ({ publishTime, pickupStartTime, pickupEndTime }) => ({
    pickupEndTime: findEndTimeError(pickupStartTime, pickupEndTime),
    publishTime:
      getMinuteOfDay(pickupStartTime) - getMinuteOfDay(publishTime) <
        MIN_LEAD_MINUTES && 'publishTooLate',
  }),
);
