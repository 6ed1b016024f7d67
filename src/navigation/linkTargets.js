/** The root route that holds each mode's navigator. */
export const MODE_ROUTES = {
  buyer: 'Buyer',
  operator: 'Operator',
  support: 'Support',
};

// A target with no mode is registered in every mode's stack.
const LINK_TARGETS = new Map([
  ['orders', { mode: 'buyer', screen: 'OrderDetail', idParam: 'orderId' }],
  [
    'listings',
    { mode: 'buyer', screen: 'ListingDetail', idParam: 'listingId' },
  ],
  ['payment-return', { mode: 'buyer', screen: 'Cart', needsCheckout: true }],
  [
    'store-orders',
    { mode: 'operator', screen: 'StoreOrderDetail', idParam: 'orderId' },
  ],
  [
    'store-listings',
    { mode: 'operator', screen: 'Tabs', params: { screen: 'StoreListings' } },
  ],
  ['inbox', { mode: 'support', screen: 'SupportThread', idParam: 'threadId' }],
  ['support', { screen: 'SupportThread', idParam: 'threadId' }],
  ['password', { screen: 'Password' }],
]);

// The id ends up in a request path, so it may hold nothing but a UUID.
const PATH_PATTERN = /^([a-z-]+)(?:\/([\da-f-]{36}))?\/?(?:[?#].*)?$/;

/** Returns the screen that `path` opens, or null if this user has none. */
export const getLinkTarget = (path, { roles, hasPendingCheckout }) => {
  const [, name, id] = path.match(PATH_PATTERN) ?? [];
  const target = LINK_TARGETS.get(name);
  if (!target) {
    return null;
  }
  const { mode, screen, params, idParam, needsCheckout } = target;
  const canOpen =
    (!mode || roles.includes(mode)) &&
    (!idParam || id) &&
    (!needsCheckout || hasPendingCheckout);
  return canOpen
    ? { mode, screen, params: idParam ? { [idParam]: id } : params }
    : null;
};
