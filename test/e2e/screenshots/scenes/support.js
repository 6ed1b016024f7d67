import { DETAIL_STATES, LIST_STATES, TEXT_STATES } from '../states';
import accounts from '../../../../dev/demo/accounts.json';
import {
  openMenuItem,
  pressButton,
  pressControl,
  pressKey,
  pressTab,
} from '../steps';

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
];

const AGENT_SCENES = [
  { screen: 'Inbox', request: /^\/support\/inbox$/, states: LIST_STATES },
  { screen: 'Inbox', name: 'answered', steps: [pressTab('Answered')] },
  { screen: 'Inbox', name: 'closed', steps: [pressTab('Closed')] },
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
  { screen: 'Menu', steps: [pressTab('Menu')] },
];

export const SUPPORT_SCENES = [
  ...USER_SCENES.map(scene => ({ role: 'buyer', ...scene })),
  ...AGENT_SCENES.map(scene => ({ role: 'support', ...scene })),
];
