import { toWallTime } from './wallTime';

/** Returns the date of `instant` in store time, as 'YYYY-MM-DD'. */
export const getStoreDate = ({ timeZone }, instant = Date.now()) =>
  toWallTime(instant, timeZone).date;

/** `closedUntil` is the first open day. */
export const isStoreClosed = store =>
  store.closedUntil !== null && store.closedUntil > getStoreDate(store);
