import { DETAIL_STATES, LIST_STATES, TEXT_STATES } from '../../states';
import { pressButton, pressControl, pressTab, waitForText } from '../../steps';
import { createDraftStore, createStoreWithOrder } from './setUp';

const ORDER_LIST_PATH = /^\/stores\/[^/]+\/orders$/;

const openOrder = pressButton(/^Order \d+/);

export const ORDER_SCENES = [
  { screen: 'StoreOrders', request: ORDER_LIST_PATH, states: LIST_STATES },
  ...['Confirmed', 'Ready', 'Done'].map(tabName => ({
    screen: 'StoreOrders',
    name: tabName.toLowerCase(),
    steps: [pressTab(tabName)],
    request: ORDER_LIST_PATH,
    states: ['populated', 'empty'],
  })),
  {
    screen: 'StoreOrders',
    name: 'confirmAll',
    steps: [pressButton('Confirm all')],
  },
  {
    screen: 'StoreOrders',
    name: 'reject',
    steps: [pressButton(/^Reject$/), pressControl('radio', 'We’ve sold out')],
  },
  { screen: 'StoreOrders', name: 'draftStore', setUp: createDraftStore },
  {
    screen: 'StoreOrders',
    name: 'store',
    request: /^\/me\/store$/,
    states: ['loading', 'error'],
  },
  {
    screen: 'StoreOrderDetail',
    steps: [openOrder],
    states: [...TEXT_STATES, 'offline'],
  },
  {
    screen: 'StoreOrderDetail',
    name: 'link',
    setUp: async ({ api, account }) => {
      const store = await api.get(account, '/me/store');
      const path = `/stores/${store.id}/orders?group=done`;
      const { items } = await api.get(account, path);
      return { link: `store-orders/${items[0].id}` };
    },
    request: /^\/stores\/[^/]+\/orders/,
    states: DETAIL_STATES.filter(state => state !== 'offline'),
  },
  {
    screen: 'StoreOrderDetail',
    name: 'missingItems',
    steps: [openOrder, pressButton('Item missing'), pressButton(/^Increase/)],
    states: TEXT_STATES,
  },
  {
    screen: 'StoreOrderDetail',
    name: 'rejected',
    setUp: createStoreWithOrder('createPaidOrder'),
    steps: [
      ({ api, data: order }) =>
        api.advanceOrder(order, `/orders/${order.id}/reject`, {
          reason: 'Sorry, the last box was dropped.',
        }),
      pressTab('Done'),
      openOrder,
      waitForText('Reason for rejecting'),
    ],
  },
];
