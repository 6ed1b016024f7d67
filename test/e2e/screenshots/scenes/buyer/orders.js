import { DETAIL_STATES, LIST_STATES, TEXT_STATES } from '../../states';
import { pressButton, pressTab, waitForText } from '../../steps';

export const linkToReadyOrder = async ({ api, account }) => {
  const { items } = await api.get(account, '/orders?group=active');
  return { link: `orders/${items[0].id}` };
};

/** Returns a `setUp` that opens the order made by `createOrder(api, listing)`. */
const linkToNewOrder =
  createOrder =>
  async ({ api }) => {
    const listing = await api.createListing(await api.createStore());
    const order = await createOrder(api, listing);
    return { account: order.buyer, link: `orders/${order.id}` };
  };

const createRejectedOrder = async (api, listing) => {
  const order = await api.createPaidOrder(listing);
  return api.advanceOrder(order, `/orders/${order.id}/reject`, {
    reason: 'Sorry, the last box was dropped.',
  });
};

export const ORDER_SCENES = [
  {
    screen: 'Orders',
    steps: [pressTab('Orders')],
    request: /^\/orders$/,
    states: LIST_STATES,
  },
  {
    screen: 'Orders',
    name: 'past',
    steps: [pressTab('Orders'), pressTab('Past')],
    request: /^\/orders$/,
    states: [...TEXT_STATES, 'empty'],
  },
  {
    screen: 'OrderDetail',
    setUp: linkToReadyOrder,
    request: /^\/orders/,
    states: DETAIL_STATES,
  },
  {
    screen: 'OrderDetail',
    name: 'cancelDialog',
    setUp: linkToNewOrder((api, listing) => api.createPaidOrder(listing)),
    steps: [pressButton('Cancel order')],
  },
  {
    screen: 'OrderDetail',
    name: 'completed',
    setUp: linkToNewOrder((api, listing) => api.createCompletedOrder(listing)),
    steps: [waitForText(/^How was/)],
  },
  {
    screen: 'OrderDetail',
    name: 'rejected',
    setUp: linkToNewOrder(createRejectedOrder),
    steps: [waitForText('Order rejected')],
    states: TEXT_STATES,
  },
];
