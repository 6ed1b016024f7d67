/**
 * @param {import('../api/types').Listing} listing
 * @returns {'onSale' | 'soldOut' | 'ended' | 'unavailable'}
 */
export const getAvailability = (listing, now) => {
  const { status, availableUntil, store } = listing;
  if (status === 'expired' || Date.parse(availableUntil) <= now) {
    return 'ended';
  }
  if (status === 'soldOut') {
    return 'soldOut';
  }
  return status === 'active' && store.status === 'active'
    ? 'onSale'
    : 'unavailable';
};

/**
 * A list holds only offers on sale, but a cached one can outlive them.
 * @param {import('../api/types').ListingSummary} summary
 */
export const getSummaryAvailability = ({ pickupEnd }, now) =>
  Date.parse(pickupEnd) <= now ? 'ended' : 'onSale';
