import { addDays, toWallTime } from './wallTime';

/** Returns the last `dayCount` days in store time, today included. */
export const getSalesPeriod = (dayCount, timeZone, now) => {
  const endDate = toWallTime(now, timeZone).date;
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
};

export const hasSalesActivity = figures =>
  figures.orderCount > 0 || figures.listedItemCount > 0;
