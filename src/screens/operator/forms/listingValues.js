import { getPercentSaved, parsePrice } from '../../../utils/money';
import { getEarliestPickupWindow } from '../../../utils/pickupWindows';
import { toInstant, toWallTime } from '../../../utils/wallTime';
import { toPickupWindow, toWindowValues } from './windowForm';

const STORE_TYPE_CATEGORIES = {
  bakery: 'bakery',
  cafe: 'meals',
  grocer: 'grocery',
  shop: 'other',
};

/** Maps API field names to the form fields that show their errors. */
export const LISTING_FIELD_NAMES = {
  originalPriceCents: 'originalPrice',
  priceCents: 'price',
  quantityTotal: 'quantity',
  pickupStart: 'pickupStartTime',
  pickupEnd: 'pickupEndTime',
  availableUntil: 'availableUntilTime',
};

/** The keys follow the order of the fields on screen. */
export const createEmptyValues = store => ({
  photoUrls: [],
  title: '',
  description: '',
  category: STORE_TYPE_CATEGORIES[store.type],
  originalPrice: '',
  price: '',
  keptPercentSaved: null,
  quantity: '1',
  ...toWindowValues(getEarliestPickupWindow(store), store.timeZone),
  hasEarlyCutoff: false,
  availableUntilDate: '',
  availableUntilTime: '',
  allergenDeclaration: 'notProvided',
  allergens: [],
  mayContainAllergens: [],
  dietTags: [],
  expiryType: null,
  expiryDate: '',
});

const getAllergenDeclaration = ({ allergens, mayContainAllergens }) => {
  if (allergens === null) {
    return 'notProvided';
  }
  return allergens.length + mayContainAllergens.length > 0 ? 'listed' : 'none';
};

/** Returns the values of a new listing like `listing`, in the next window. */
export const createCopyValues = (listing, store, formatPriceInput) => ({
  ...createEmptyValues(store),
  photoUrls: listing.photoUrls,
  title: listing.title,
  description: listing.description,
  category: listing.category,
  originalPrice: formatPriceInput(listing.originalPriceCents, listing.currency),
  price: formatPriceInput(listing.priceCents, listing.currency),
  quantity: String(listing.quantityTotal),
  allergenDeclaration: getAllergenDeclaration(listing),
  allergens: listing.allergens ?? [],
  mayContainAllergens: listing.mayContainAllergens,
  dietTags: listing.dietTags,
  expiryType: listing.expiryType,
  expiryDate: listing.expiryDate ?? '',
});

export const createEditValues = (listing, store, formatPriceInput) => {
  const cutoff = toWallTime(listing.availableUntil, store.timeZone);
  return {
    ...createCopyValues(listing, store, formatPriceInput),
    ...toWindowValues(listing, store.timeZone),
    hasEarlyCutoff: listing.availableUntil !== listing.pickupEnd,
    availableUntilDate: cutoff.date,
    availableUntilTime: cutoff.time,
  };
};

/** Returns the values for the item after `listing`: same category, window and discount. */
export const createNextValues = (listing, store) => ({
  ...createEmptyValues(store),
  ...toWindowValues(listing, store.timeZone),
  category: listing.category,
  keptPercentSaved: getPercentSaved(
    listing.originalPriceCents,
    listing.priceCents,
  ),
});

const toAllergenFields = values =>
  ({
    notProvided: { allergens: null, mayContainAllergens: [] },
    none: { allergens: [], mayContainAllergens: [] },
    listed: {
      allergens: values.allergens,
      mayContainAllergens: values.mayContainAllergens,
    },
  })[values.allergenDeclaration];

export const toListingBody = (values, { currency, timeZone }) => ({
  title: values.title.trim(),
  description: values.description.trim(),
  category: values.category,
  photoUrls: values.photoUrls,
  originalPriceCents: parsePrice(values.originalPrice, currency).cents,
  priceCents: parsePrice(values.price, currency).cents,
  quantityTotal: Number(values.quantity),
  ...toPickupWindow(values, timeZone),
  availableUntil: values.hasEarlyCutoff
    ? toInstant(
        { date: values.availableUntilDate, time: values.availableUntilTime },
        timeZone,
      )
    : null,
  ...toAllergenFields(values),
  dietTags: values.dietTags,
  expiryType: values.expiryType,
  expiryDate: values.expiryType ? values.expiryDate : null,
});
