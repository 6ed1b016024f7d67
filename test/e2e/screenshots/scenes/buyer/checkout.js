import { CARDS } from '../../../support';
import { payByCard } from '../../../support/checkout';
import { FORM_STATES } from '../../states';
import { pressButton, waitForText } from '../../steps';
import { openOffer } from './browse';

const addToCart = pressButton(/^Add to cart/);
const goBack = pressButton(/^Back$/);
const openCart = [openOffer, pressButton('Increase quantity'), addToCart];

export const openPaymentSheet = [...openCart, pressButton('Checkout')];

const createOwnOffer = async ({ api, origin }) => {
  const listing = await api.createListing(await api.createStore());
  return { account: await api.createBuyer(), point: origin, data: { listing } };
};

const pauseListing = ({ api, data: { listing } }) =>
  api.patch(listing.operator, `/listings/${listing.id}`, { status: 'paused' });

const createPaymentScene = (
  name,
  cardNumber,
  expectedText,
  extraSteps = [],
) => ({
  screen: 'Cart',
  name,
  setUp: createOwnOffer,
  steps: [
    openPaymentSheet,
    extraSteps,
    ({ page }) => payByCard(page, cardNumber),
    waitForText(expectedText),
  ],
});

export const CHECKOUT_SCENES = [
  { screen: 'Cart', steps: [openCart], states: [...FORM_STATES, 'longText'] },
  { screen: 'Cart', name: 'noItems', steps: [pressButton(/^Cart/)] },
  {
    screen: 'Cart',
    name: 'payment',
    steps: [openPaymentSheet],
    states: [...FORM_STATES, 'longText'],
  },
  createPaymentScene('declined', CARDS.declined, /was declined/),
  createPaymentScene('offerEnded', CARDS.success, /no longer available/, [
    pauseListing,
  ]),
  createPaymentScene('bank', CARDS.threeDSecure, 'Confirm with your bank'),
  {
    ...createPaymentScene('paid', CARDS.success, 'It’s yours!'),
    screen: 'OrderDetail',
  },
  {
    screen: 'ListingDetail',
    name: 'replaceCart',
    steps: [
      openCart,
      goBack,
      goBack,
      pressButton(/^(?!.*Fog & Flour).*, Save \d+%/),
      addToCart,
    ],
  },
];
