import {
  createPickupWindow,
  isPickupTooSoon,
} from '../../../utils/pickupWindows';
import { addDays, toInstant, toWallTime } from '../../../utils/wallTime';
import { createFormSchema, findEndTimeError } from './validation';

export const toWindowValues = ({ pickupStart, pickupEnd }, timeZone) => {
  const start = toWallTime(pickupStart, timeZone);
  return {
    pickupDate: start.date,
    pickupStartTime: start.time,
    pickupEndTime: toWallTime(pickupEnd, timeZone).time,
  };
};

export const toPickupWindow = (values, timeZone) =>
  createPickupWindow(
    {
      date: values.pickupDate,
      startTime: values.pickupStartTime,
      endTime: values.pickupEndTime,
    },
    timeZone,
  );

export const createWindowSchema = timeZone =>
  createFormSchema({}, values => ({
    pickupStartTime:
      isPickupTooSoon(toPickupWindow(values, timeZone).pickupStart) &&
      'pickupTooSoon',
    pickupEndTime: findEndTimeError(
      values.pickupStartTime,
      values.pickupEndTime,
    ),
  }));

/** A use-by date lasts until the following midnight in store time. */
export const endsAfterUseBy = (
  { expiryType, expiryDate },
  pickupEnd,
  timeZone,
) =>
  expiryType === 'useBy' &&
  Boolean(expiryDate) &&
  Date.parse(pickupEnd) >
    Date.parse(
      toInstant({ date: addDays(expiryDate, 1), time: '00:00' }, timeZone),
    );
