import { getDateTimeFormat } from './intlCache';
import { getMinutesUntil } from './pickupWindows';
import { addDays, MINUTE_MS, toWallTime } from './wallTime';

const MINUTES_PER_DAY = 24 * 60;
const REFERENCE_MONDAY = '2024-01-01';
const SHORT_DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' };
// Hermes on Android prints the first hour of a 24-hour clock as 24.
const HOUR_24 = /^24(?=\D)/;
const DAY_PERIOD_SUFFIX = /\D+$/;

// A date's digits would run into the time: "Jan 8 9:00".
const joinDayAndTime = (day, time) =>
  /\d/.test(day) ? `${day}, ${time}` : `${day} ${time}`;

/**
 * `locale` sets the clock format and `textLocale` the day and month names.
 * An omitted timeZone is the device's.
 */
export const createDateFormatters = ({ t, locale, textLocale }) => {
  const formatTime = (instant, timeZone) =>
    getDateTimeFormat(locale, { timeZone, timeStyle: 'short' })
      .format(new Date(instant))
      .replace(HOUR_24, '00');

  const formatWallTime = time =>
    formatTime(`${REFERENCE_MONDAY}T${time}:00Z`, 'UTC');

  const formatDate = (date, options = SHORT_DATE_OPTIONS) =>
    getDateTimeFormat(textLocale, { ...options, timeZone: 'UTC' }).format(
      new Date(date),
    );

  const formatWeekday = (isoWeekday, width = 'short') =>
    formatDate(addDays(REFERENCE_MONDAY, isoWeekday - 1), { weekday: width });

  const formatDay = (instant, timeZone) => {
    const { date } = toWallTime(instant, timeZone);
    const today = toWallTime(Date.now(), timeZone).date;
    const relativeDayKey = {
      [addDays(today, -1)]: 'common:dates.yesterday',
      [today]: 'common:dates.today',
      [addDays(today, 1)]: 'common:dates.tomorrow',
    }[date];
    if (relativeDayKey) {
      return t(relativeDayKey);
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(
      date,
      isCurrentYear ? SHORT_DATE_OPTIONS : { dateStyle: 'medium' },
    );
  };

  const formatDateTime = (instant, timeZone) =>
    joinDayAndTime(formatDay(instant, timeZone), formatTime(instant, timeZone));

  const formatTimeRange = ({ pickupStart, pickupEnd }, timeZone) => {
    const start = formatTime(pickupStart, timeZone);
    const end = formatTime(pickupEnd, timeZone);
    // A shared suffix appears once: "5:30–6:30 PM".
    const [suffix = ''] = DAY_PERIOD_SUFFIX.exec(start) ?? [];
    return `${end.endsWith(suffix) ? start.replace(suffix, '') : start}–${end}`;
  };

  const formatPickupWindow = (pickupWindow, timeZone) =>
    joinDayAndTime(
      formatDay(pickupWindow.pickupStart, timeZone),
      formatTimeRange(pickupWindow, timeZone),
    );

  const formatDuration = minuteCount => {
    if (minuteCount >= MINUTES_PER_DAY) {
      return t('common:dates.days', {
        count: Math.floor(minuteCount / MINUTES_PER_DAY),
      });
    }
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) {
      return t('common:dates.minutes', { minutes });
    }
    return minutes === 0
      ? t('common:dates.hours', { hours })
      : t('common:dates.hoursAndMinutes', { hours, minutes });
  };

  const formatTimeAgo = (instant, now = Date.now()) => {
    const minuteCount = Math.floor((now - new Date(instant)) / MINUTE_MS);
    if (minuteCount < 1) {
      return t('common:dates.justNow');
    }
    const truncatedCount =
      minuteCount < 60 ? minuteCount : minuteCount - (minuteCount % 60);
    return t('common:dates.timeAgo', {
      duration: formatDuration(truncatedCount),
    });
  };

  const formatPickupCountdown = ({ pickupStart, pickupEnd }, now) => {
    const minutesUntilStart = getMinutesUntil(pickupStart, now);
    if (minutesUntilStart > 0) {
      return t('common:pickup.opensIn', {
        duration: formatDuration(minutesUntilStart),
      });
    }
    const minutesUntilEnd = getMinutesUntil(pickupEnd, now);
    return minutesUntilEnd > 0
      ? t('common:pickup.closesIn', {
          duration: formatDuration(minutesUntilEnd),
        })
      : t('common:pickup.closed');
  };

  return {
    formatDate,
    formatDateTime,
    formatDay,
    formatDuration,
    formatPickupCountdown,
    formatPickupWindow,
    formatTime,
    formatTimeAgo,
    formatTimeRange,
    formatWallTime,
    formatWeekday,
  };
};
