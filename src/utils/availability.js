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
