import { getPhotoPath } from '../../../support';
import { DETAIL_STATES, TEXT_STATES } from '../../states';
import { pressButton, pressControl, pressTab, scrollToText } from '../../steps';
import {
  createDraftStore,
  createEmptyStore,
  createSuspendedStore,
} from './setUp';

export const openListings = pressTab('Listings');
export const openActions = [openListings, pressButton(/^Morning pastry box/)];
const openNewListing = [openListings, pressButton('New listing')];
const openExistingListing = [...openActions, pressButton(/^Edit/)];
const openPhotoSources = [...openNewListing, pressButton('Add a photo')];

/** Returns a step that picks a photo, whose upload goes to `handleRoute(route, context)`. */
const pickPhoto = handleRoute => async context => {
  const { page } = context;
  await page.route('**/photos', route => handleRoute(route, context));
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton('Choose from library')(context);
  await (await chooserPromise).setFiles(getPhotoPath('apple-pie'));
};

const LIST_SCENES = [
  {
    steps: [openListings],
    request: /^\/stores\/[^/]+\/(listings|relist-suggestions)$/,
    states: DETAIL_STATES,
  },
  {
    name: 'relistOnly',
    steps: [openListings, scrollToText('Publish 6 listings')],
    request: /^\/stores\/[^/]+\/listings$/,
    states: ['empty'],
  },
  {
    name: 'ended',
    steps: [openListings, pressTab('Ended')],
    states: TEXT_STATES,
  },
  { name: 'drafts', steps: [openListings, pressTab('Drafts')] },
  { name: 'actions', steps: [openActions], states: TEXT_STATES },
  { name: 'deleteDialog', steps: [openActions, pressButton(/^Delete/)] },
  { name: 'window', steps: [openListings, pressButton(/^Change pickup/)] },
  { name: 'newStore', setUp: createEmptyStore, steps: [openListings] },
  { name: 'draftStore', setUp: createDraftStore, steps: [openListings] },
  { name: 'suspended', setUp: createSuspendedStore, steps: [openListings] },
];

const EDITOR_SCENES = [
  {
    steps: [openExistingListing],
    request: /^\/listings\/[^/]+$/,
    states: DETAIL_STATES,
  },
  {
    name: 'prices',
    steps: [openExistingListing, scrollToText('Price and quantity')],
  },
  {
    name: 'allergens',
    steps: [openExistingListing, scrollToText(/^Allergens$/)],
  },
  { name: 'new', steps: [openNewListing] },
  { name: 'invalid', steps: [openNewListing, pressButton(/^Publish$/)] },
  {
    name: 'earlyCutoff',
    steps: [
      openNewListing,
      pressControl('switch', 'Stop selling earlier'),
      scrollToText(/^Pickup$/),
    ],
  },
  { name: 'draftStore', setUp: createDraftStore, steps: [openNewListing] },
  { name: 'photoSources', steps: [openPhotoSources] },
  {
    name: 'uploading',
    steps: [
      openPhotoSources,
      pickPhoto((route, { requests }) => requests.ignore(route.request())),
      ({ page }) => page.getByLabel('Uploading photo 1').waitFor(),
    ],
  },
  {
    name: 'uploadFailed',
    steps: [
      openPhotoSources,
      pickPhoto(route => route.abort()),
      ({ page }) => page.getByLabel('Retry photo 1').waitFor(),
    ],
  },
];

export const LISTING_SCENES = [
  ...LIST_SCENES.map(scene => ({ screen: 'StoreListings', ...scene })),
  ...EDITOR_SCENES.map(scene => ({ screen: 'ListingEditor', ...scene })),
];
