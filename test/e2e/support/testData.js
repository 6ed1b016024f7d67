import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';

export { default as CARDS } from '../../../dev/demo/cards.json';

export const PASSWORD = 'correct horse battery';

export const createEmailAddress = () =>
  `user-${randomUUID().slice(0, 8)}@example.com`;

export const getPhotoPath = name =>
  path.join(ROOT_DIRECTORY, 'dev/demo/photos', `${name}.jpg`);

/** Returns the ISO time `minutes` from now, without seconds. */
const getTimeFromNow = minutes =>
  new Date((Math.ceil(Date.now() / 60_000) + minutes) * 60_000).toISOString();

export const buildStoreBody = point => ({
  name: 'Fog & Flour',
  type: 'bakery',
  address: '1420 Haight Street, San Francisco',
  point,
  phone: '+14155550142',
  countryCode: 'US',
  timeZone: 'America/Los_Angeles',
  defaultPickupStart: '17:30',
  defaultPickupEnd: '18:30',
});

export const buildListingBody = () => ({
  title: 'Morning pastry box',
  description: 'Five pastries baked this morning.',
  category: 'bakery',
  originalPriceCents: 1500,
  priceCents: 499,
  quantityTotal: 5,
  pickupStart: getTimeFromNow(60),
  pickupEnd: getTimeFromNow(180),
  status: 'active',
});
