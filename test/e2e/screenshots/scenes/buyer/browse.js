import { DETAIL_STATES, FORM_STATES, LIST_STATES } from '../../states';
import {
  fillText,
  pressButton,
  pressControl,
  pressKey,
  pressTab,
  waitForText,
} from '../../steps';

export const openOffer = pressButton(/^Morning pastry box/);

const openStore = [openOffer, pressControl('link', /^Fog & Flour/)];
const openChangeLocation = pressButton(/Change location$/);
const NO_PLACE = { point: null };

const createSoldOutListing = async ({ api }) => {
  const store = await api.createStore();
  const listing = await api.createListing(store, {
    quantityTotal: 1,
    photo: null,
  });
  await api.createPaidOrder(listing);
  return { link: `listings/${listing.id}`, point: store.point };
};

const signUpWithoutPlace = async ({ api }) => ({
  account: await api.createBuyer(),
  ...NO_PLACE,
});

export const BROWSE_SCENES = [
  { screen: 'LocationPrompt', setUp: signUpWithoutPlace, states: FORM_STATES },
  {
    screen: 'LocationPrompt',
    name: 'denied',
    setUp: signUpWithoutPlace,
    steps: [pressButton('Use my location'), waitForText(/permission/)],
  },
  {
    screen: 'Home',
    request: /^\/listings$/,
    states: [...LIST_STATES, 'offlineUncached'],
  },
  { screen: 'Home', name: 'filters', steps: [pressButton(/^Filters/)] },
  {
    screen: 'Home',
    name: 'noMatch',
    steps: [
      fillText('Search food or stores', 'quince'),
      waitForText(/^No match/),
    ],
  },
  {
    screen: 'Home',
    name: 'placeEntry',
    setUp: signUpWithoutPlace,
    steps: [pressButton('Not now')],
  },
  {
    screen: 'ChangeLocation',
    steps: [openChangeLocation],
    states: FORM_STATES,
  },
  {
    screen: 'ChangeLocation',
    name: 'candidates',
    steps: [
      openChangeLocation,
      fillText('Postcode or town', 'Springfield'),
      pressKey('Enter'),
      waitForText('Which one do you mean?'),
    ],
  },
  {
    screen: 'ListingDetail',
    steps: [openOffer],
    request: /^\/listings\/[^/]+$/,
    states: [...DETAIL_STATES, 'offlineUncached', 'notFound'],
  },
  {
    screen: 'ListingDetail',
    name: 'soldOut',
    setUp: createSoldOutListing,
    steps: [waitForText('Sold out')],
  },
  {
    screen: 'Store',
    steps: [openStore],
    request: /^\/stores\/[^/]+$/,
    states: DETAIL_STATES,
  },
  {
    screen: 'Store',
    name: 'offers',
    steps: [openStore],
    request: /\/offers$/,
    states: ['loading', 'empty', 'error'],
  },
  {
    screen: 'StoreMap',
    steps: [pressButton(/^Map$/)],
    request: /^\/map\/stores$/,
    states: LIST_STATES,
  },
  {
    screen: 'Following',
    steps: [pressTab('Following')],
    request: /^\/following\//,
    states: LIST_STATES,
  },
  {
    screen: 'Following',
    name: 'stores',
    steps: [pressTab('Following'), pressTab('Stores')],
    request: /^\/following\//,
    states: ['populated', 'longText', 'loading'],
  },
];
