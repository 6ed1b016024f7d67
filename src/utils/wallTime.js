import { getDateTimeFormat } from './intlCache';

/**
 * @typedef {{date: string, time: string}} WallTime
 * A clock reading in some time zone, as 'YYYY-MM-DD' and 'HH:mm'.
 */

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const parseAsUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/** @returns {WallTime} */
export const toWallTime = (instant, timeZone) => {
  // Hermes lacks formatToParts, so read the digits of a fixed format.
  const [month, day, year, hour, minute] = getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  })
    .format(new Date(instant))
    .match(/\d+/g);
  // With hour12 false, some ICU versions print midnight as hour 24.
  return {
    date: `${year}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
};

const getUtcOffsetMs = (timestamp, timeZone) =>
  parseAsUtc(toWallTime(timestamp, timeZone)) - timestamp;

/**
 * Converts a WallTime to an ISO instant. Like the server's zoneinfo, it takes
 * the first occurrence of a repeated time and moves a skipped time forward.
 */
export const toInstant = (wallTime, timeZone) => {
  const wallTimestamp = parseAsUtc(wallTime);
  const offsets = [wallTimestamp - DAY_MS, wallTimestamp + DAY_MS].map(
    timestamp => getUtcOffsetMs(timestamp, timeZone),
  );
  const offset =
    offsets.find(
      candidate =>
        getUtcOffsetMs(wallTimestamp - candidate, timeZone) === candidate,
    ) ?? offsets[0];
  return new Date(wallTimestamp - offset).toISOString();
};

export const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
