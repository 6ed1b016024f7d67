import accounts from '../../../../dev/demo/accounts.json';
import { CARDS, expect } from '../../support';
import { getDemoAccount } from '../openScene';
import { DETAIL_STATES, LIST_STATES, TEXT_STATES } from '../states';
import {
  openMenuItem,
  pressButton,
  pressControl,
  pressKey,
  pressTab,
  waitForText,
} from '../steps';

// A periodic task opens the thread of a failed refund every 30 seconds.
const REFUND_FAILURE_TIMEOUT_MS = 80_000;
const INBOX_PATH = /^\/support\/inbox$/;
const MESSAGE_LIST_PATH = /\/messages$/;

const openThreads = openMenuItem('Help and support');
const openInboxThread = pressButton(/Needs a reply/);

const searchOrders = query => [
  pressTab('Orders'),
  ({ page }) => page.getByRole('searchbox').fill(query),
  pressKey('Enter'),
];

const findBuyerOrders = searchOrders(accounts.logins.buyer.email);
const openOrder = [...findBuyerOrders, pressButton(/^Order \d+/)];

const linkToClosedThread = async ({ api }) => {
  const account = await api.createBuyer();
  const { id } = await api.post(account, '/support/threads', {
    body: 'Never mind, I found my pickup code.',
  });
  await api.post(
    await getDemoAccount(api, 'support'),
    `/support/threads/${id}/close`,
  );
  return { account, link: `support/${id}` };
};

const linkToFailedRefundThread = async ({ api }) => {
  const listing = await api.createListing(await api.createStore());
  const { id, buyer } = await api.createPaidOrder(listing, {
    card: CARDS.refundFails,
  });
  await api.post(buyer, `/orders/${id}/cancel`);
  const listThreads = async () =>
    (await api.get(buyer, '/support/threads')).items;
  await expect
    .poll(listThreads, { timeout: REFUND_FAILURE_TIMEOUT_MS })
    .toHaveLength(1);
  const [thread] = await listThreads();
  return { link: `inbox/${thread.id}` };
};

const USER_SCENES = [
  {
    screen: 'SupportThreads',
    steps: [openThreads],
    request: /^\/support\/threads$/,
    states: LIST_STATES,
  },
  {
    screen: 'SupportThread',
    steps: [openThreads, pressButton(/Answered|Awaiting reply/)],
    request: MESSAGE_LIST_PATH,
    states: DETAIL_STATES,
  },
  {
    screen: 'SupportThread',
    name: 'new',
    steps: [openThreads, pressButton('New conversation')],
  },
  {
    screen: 'SupportThread',
    name: 'closed',
    setUp: linkToClosedThread,
    steps: [waitForText('This conversation is closed')],
  },
];

const AGENT_SCENES = [
  { screen: 'Inbox', request: INBOX_PATH, states: LIST_STATES },
  { screen: 'Inbox', name: 'answered', steps: [pressTab('Answered')] },
  {
    screen: 'Inbox',
    name: 'closed',
    steps: [pressTab('Closed')],
    request: INBOX_PATH,
    states: ['empty'],
  },
  {
    screen: 'SupportThread',
    name: 'failedRefund',
    setUp: linkToFailedRefundThread,
    steps: [waitForText('Open the order to send it again')],
  },
  {
    screen: 'SupportThread',
    name: 'agent',
    steps: [openInboxThread],
    states: TEXT_STATES,
  },
  { screen: 'OrderLookup', name: 'start', steps: [pressTab('Orders')] },
  {
    screen: 'OrderLookup',
    steps: [findBuyerOrders],
    request: /^\/support\/orders$/,
    states: LIST_STATES,
  },
  {
    screen: 'SupportOrder',
    steps: [openOrder],
    request: /^\/support\/orders\/[^/]+$/,
    states: DETAIL_STATES,
  },
  {
    screen: 'SupportOrder',
    name: 'refund',
    steps: [
      openOrder,
      pressButton('Refund order'),
      pressControl('radio', 'Poor quality'),
    ],
  },
  {
    screen: 'SupportOrder',
    name: 'failedRefund',
    setUp: linkToFailedRefundThread,
    steps: [
      waitForText('Open the order to send it again'),
      pressButton(/^Order \d+\s*Fog/),
      waitForText('Send $4.99 again'),
    ],
  },
  { screen: 'Menu', steps: [pressTab('Menu')] },
];

export const SUPPORT_SCENES = [
  ...USER_SCENES.map(scene => ({ role: 'buyer', ...scene })),
  ...AGENT_SCENES.map(scene => ({ role: 'support', ...scene })),
];
