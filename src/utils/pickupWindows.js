import { addDays, MINUTE_MS, toInstant, toWallTime } from './wallTime';

/** @typedef {{pickupStart: string, pickupEnd: string}} PickupWindow */

export const MIN_LEAD_MINUTES = 15;
// A prefilled window must stay valid while the operator completes the form.
const EDITING_MINUTES = 10;
const START_STEP_MS = 15 * MINUTE_MS;
const MIN_REMAINING_WINDOW_MS = 30 * MINUTE_MS;

const toIsoString = timestamp => new Date(timestamp).toISOString();

/** Rounded up; zero or negative once `instant` has passed. */
export const getMinutesUntil = (instant, now = Date.now()) =>
  Math.ceil((new Date(instant) - now) / MINUTE_MS);

export const isPickupTooSoon = (pickupStart, now = Date.now()) =>
  new Date(pickupStart) - now < MIN_LEAD_MINUTES * MINUTE_MS;

/**
 * A window whose endTime precedes its startTime ends the next day.
 * @returns {PickupWindow}
 */
export const createPickupWindow = ({ date, startTime, endTime }, timeZone) => {
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  return {
    pickupStart: toInstant({ date, time: startTime }, timeZone),
    pickupEnd: toInstant({ date: endDate, time: endTime }, timeZone),
  };
};

/** @returns {PickupWindow | null} null if `windows` is empty or disjoint. */
export const intersectPickupWindows = windows => {
  if (windows.length === 0) {
    return null;
  }
  const start = Math.max(
    ...windows.map(({ pickupStart }) => Date.parse(pickupStart)),
  );
  const end = Math.min(
    ...windows.map(({ pickupEnd }) => Date.parse(pickupEnd)),
  );
  return start < end
    ? { pickupStart: toIsoString(start), pickupEnd: toIsoString(end) }
    : null;
};

/**
 * Returns the store's next default window that can be published. A window
 * that starts too soon is shortened if at least 30 minutes of it remain.
 * @returns {PickupWindow}
 */
export const getEarliestPickupWindow = (
  { defaultPickupStart: startTime, defaultPickupEnd: endTime, timeZone },
  now = Date.now(),
) => {
  const leadMs = (MIN_LEAD_MINUTES + EDITING_MINUTES) * MINUTE_MS;
  const earliestStart =
    Math.ceil((Number(now) + leadMs) / START_STEP_MS) * START_STEP_MS;
  const today = toWallTime(now, timeZone).date;
  const { pickupStart, pickupEnd } = [-1, 0, 1, 2]
    .map(dayOffset =>
      createPickupWindow(
        { date: addDays(today, dayOffset), startTime, endTime },
        timeZone,
      ),
    )
    .find(
      candidate =>
        Date.parse(candidate.pickupStart) >= earliestStart ||
        Date.parse(candidate.pickupEnd) - earliestStart >=
          MIN_REMAINING_WINDOW_MS,
    );
  return {
    pickupStart: toIsoString(Math.max(Date.parse(pickupStart), earliestStart)),
    pickupEnd,
  };
};
