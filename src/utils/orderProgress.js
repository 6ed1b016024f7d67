const PICKUP_STATUSES = ['paid', 'confirmed', 'ready', 'completed'];
const OPEN_STATUSES = ['paid', 'confirmed', 'ready'];

/** Returns whether `order` is paid and awaits collection. */
export const isOrderOpen = order => OPEN_STATUSES.includes(order.status);

/**
 * Returns the order's events, followed by the statuses that it has yet to reach.
 * @returns {{status: string, createdAt: string | null, state: 'done' | 'stopped' | 'upcoming'}[]}
 */
export const getTimelineSteps = order => {
  const pastSteps = order.timeline
    .filter(event => event.status !== 'pendingPayment')
    .map(event => ({
      ...event,
      state: PICKUP_STATUSES.includes(event.status) ? 'done' : 'stopped',
    }));
  if (!isOrderOpen(order) && order.status !== 'pendingPayment') {
    return pastSteps;
  }
  const upcomingSteps = PICKUP_STATUSES.slice(
    PICKUP_STATUSES.indexOf(order.status) + 1,
  ).map(status => ({ status, createdAt: null, state: 'upcoming' }));
  return [...pastSteps, ...upcomingSteps];
};

/** Groups open orders by status, ready first, and keeps their order otherwise. */
export const sortOpenOrders = orders =>
  [...OPEN_STATUSES]
    .reverse()
    .flatMap(status => orders.filter(order => order.status === status));
