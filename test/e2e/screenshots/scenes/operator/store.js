import { FORM_STATES, TEXT_STATES } from '../../states';
import {
  fillText,
  openMenuItem,
  pressButton,
  pressTab,
  scrollToText,
  waitForText,
} from '../../steps';
import { createDraftStore } from './setUp';

const openSetup = openMenuItem('Open a store');
const openPayouts = pressButton('Set up payouts');

const findAddress = address => [
  ...openSetup,
  fillText('Address', address),
  pressButton('Find on the map'),
];

const locateStore = [
  ...findAddress('1420 Haight Street, San Francisco 94117'),
  waitForText('The pin is already right'),
];

const completePayoutSetup = async ({ api, account }) =>
  api.completePayoutSetup(account, await api.get(account, '/me/store'));

const SETUP_SCENES = [
  { role: 'buyer', steps: [openSetup], states: FORM_STATES },
  {
    role: 'buyer',
    name: 'invalid',
    steps: [openSetup, pressButton('Continue to payouts')],
  },
  {
    role: 'buyer',
    name: 'candidates',
    steps: [findAddress('12 Main Street, Springfield')],
  },
  { role: 'buyer', name: 'pin', steps: [locateStore] },
  {
    role: 'buyer',
    name: 'country',
    steps: [locateStore, pressButton(/^Country/)],
  },
  {
    name: 'payouts',
    setUp: createDraftStore,
    steps: [openPayouts],
    states: [...TEXT_STATES, 'offline'],
  },
  {
    name: 'open',
    setUp: createDraftStore,
    steps: [openPayouts, completePayoutSetup, waitForText('Start listing')],
  },
];

export const STORE_SCENES = [
  ...SETUP_SCENES.map(scene => ({ screen: 'StoreSetup', ...scene })),
  {
    screen: 'StoreSettings',
    steps: [openMenuItem('Store settings')],
    states: [...TEXT_STATES, 'offline'],
  },
  {
    screen: 'StoreSettings',
    name: 'address',
    steps: [openMenuItem('Store settings'), scrollToText('Where to find you')],
  },
  { screen: 'Menu', steps: [pressTab('Menu')] },
];
