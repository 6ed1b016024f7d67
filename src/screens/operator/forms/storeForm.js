import { z } from 'zod';

import { getChangedFields } from './changes';
import { createFormSchema, findEndTimeError } from './validation';

export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_INSTRUCTIONS_LENGTH = 300;

/**
 * The keys follow the order of the fields on screen. `locatedAddress` is the
 * address that `point` belongs to. An empty countryCode or timeZone is derived
 * from the pin.
 */
export const EMPTY_STORE_VALUES = {
  name: '',
  type: '',
  phone: '',
  address: '',
  point: null,
  locatedAddress: null,
  isPinConfirmed: false,
  countryCode: '',
  timeZone: '',
  defaultPickupStart: '17:00',
  defaultPickupEnd: '18:00',
  pickupInstructions: '',
};

export const toStoreValues = store => ({
  ...Object.fromEntries(
    Object.keys(EMPTY_STORE_VALUES).map(name => [name, store[name]]),
  ),
  phone: store.formattedPhone,
  locatedAddress: store.address,
  isPinConfirmed: true,
});

export const isAddressLocated = values =>
  values.locatedAddress === values.address.trim();

const findPinError = values => {
  if (!isAddressLocated(values)) {
    return 'storeSetup:errors.pinMissing';
  }
  return !values.isPinConfirmed && 'storeSetup:errors.pinUnconfirmed';
};

export const storeSchema = createFormSchema(
  {
    name: z.string().trim().min(2).max(MAX_NAME_LENGTH),
    type: z.string().min(1, 'storeSetup:errors.typeMissing'),
    phone: z.string().trim().min(1, 'storeSetup:errors.phoneMissing'),
    address: z.string().trim().min(3).max(MAX_ADDRESS_LENGTH),
    pickupInstructions: z.string().trim().max(MAX_INSTRUCTIONS_LENGTH),
  },
  values => ({
    point: findPinError(values),
    defaultPickupEnd: findEndTimeError(
      values.defaultPickupStart,
      values.defaultPickupEnd,
    ),
  }),
);

export const toStoreBody = values => ({
  name: values.name.trim(),
  type: values.type,
  phone: values.phone.trim(),
  address: values.address.trim(),
  point: values.point,
  countryCode: values.countryCode || undefined,
  timeZone: values.timeZone || undefined,
  defaultPickupStart: values.defaultPickupStart,
  defaultPickupEnd: values.defaultPickupEnd,
  pickupInstructions: values.pickupInstructions.trim(),
});

/** A changed address carries its point, even if the pin did not move. */
export const toStoreChanges = (initialValues, values) => {
  const changes = getChangedFields(
    toStoreBody(initialValues),
    toStoreBody(values),
  );
  return changes.address ? { ...changes, point: values.point } : changes;
};
