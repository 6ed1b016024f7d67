import { z } from 'zod';

import { parsePrice } from '../../../utils/money';
import { isPickupTooSoon } from '../../../utils/pickupWindows';
import { toListingBody } from './listingValues';
import {
  createFormSchema,
  findEndTimeError,
  quantitySchema,
} from './validation';
import { endsAfterUseBy, toPickupWindow, toWindowValues } from './windowForm';

export const MAX_PHOTO_COUNT = 4;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;

const FIELD_SCHEMAS = {
  // A photo's URL is null until its upload succeeds.
  photoUrls: z
    .array(z.string().nullable())
    .refine(urls => !urls.includes(null), 'storeListings:errors.photoPending'),
  title: z.string().trim().min(3).max(MAX_TITLE_LENGTH),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
  quantity: quantitySchema,
};

const findPriceErrors = (values, currency) => {
  const originalPrice = parsePrice(values.originalPrice, currency);
  const price = parsePrice(values.price, currency);
  return {
    originalPrice: originalPrice.error,
    price:
      price.error ??
      (price.cents >= originalPrice.cents && 'priceNotBelowOriginal'),
  };
};

/** The lead time applies on first publication and to a changed start. */
const requiresLeadTime = (body, { listing, status, store: { timeZone } }) => {
  if (status) {
    return status === 'active';
  }
  const previousValues = toWindowValues(listing, timeZone);
  return (
    body.pickupStart !== toPickupWindow(previousValues, timeZone).pickupStart
  );
};

const findErrors = (values, options) => {
  const { store, listing } = options;
  const body = toListingBody(values, store);
  const soldCount = listing ? listing.quantityTotal - listing.quantityLeft : 0;
  return {
    ...findPriceErrors(values, store.currency),
    quantity: body.quantityTotal < soldCount && 'belowQuantitySold',
    pickupStartTime:
      requiresLeadTime(body, options) &&
      isPickupTooSoon(body.pickupStart) &&
      'pickupTooSoon',
    pickupEndTime: findEndTimeError(
      values.pickupStartTime,
      values.pickupEndTime,
    ),
    availableUntilTime:
      Date.parse(body.availableUntil) > Date.parse(body.pickupEnd) &&
      'availableAfterPickupEnd',
    allergens:
      values.allergenDeclaration === 'listed' &&
      values.allergens.length + values.mayContainAllergens.length === 0 &&
      'storeListings:errors.allergens',
    expiryDate:
      (values.expiryType && !values.expiryDate && 'required') ||
      (endsAfterUseBy(body, body.pickupEnd, store.timeZone) &&
        'pickupAfterUseBy'),
  };
};

/**
 * @param options.listing The listing being edited, if it exists.
 * @param options.status The requested status; absent for a published listing.
 */
export const createListingSchema = options =>
  createFormSchema(FIELD_SCHEMAS, values => findErrors(values, options));
