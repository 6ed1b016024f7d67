export const CATEGORY_ICONS = {
  meals: 'silverware-fork-knife',
  bakery: 'baguette',
  grocery: 'basket-outline',
  drinks: 'cup-outline',
  other: 'shopping-outline',
};
export const CATEGORIES = Object.keys(CATEGORY_ICONS);

export const STORE_TYPE_ICONS = {
  shop: 'storefront-outline',
  cafe: 'coffee-outline',
  bakery: 'baguette',
  grocer: 'basket-outline',
};
export const STORE_TYPES = Object.keys(STORE_TYPE_ICONS);

export const ALLERGENS = [
  'celery',
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'nuts',
  'peanuts',
  'sesame',
  'soy',
  'sulphites',
];
export const DIET_TAGS = ['vegetarian', 'vegan', 'halal', 'kosher'];
export const EXPIRY_TYPES = ['useBy', 'bestBefore'];
export const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 25];
