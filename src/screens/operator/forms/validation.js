import { z } from 'zod';

export const MAX_QUANTITY = 999;

const isValidQuantity = text =>
  /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_QUANTITY;

export const quantitySchema = z
  .string()
  .trim()
  .min(1)
  .refine(isValidQuantity, 'storeListings:errors.quantity');

/**
 * Builds a form's schema from the schemas of single fields and from rules that
 * involve several.
 * @param findErrors Maps the values to `{fieldName: errorCode | false}`.
 */
export const createFormSchema = (fieldSchemas, findErrors) =>
  z.looseObject(fieldSchemas).superRefine((values, context) =>
    Object.entries(findErrors(values))
      .filter(([, errorCode]) => errorCode)
      .forEach(([name, errorCode]) =>
        context.addIssue({ code: 'custom', path: [name], message: errorCode }),
      ),
  );

/** An end before the start is valid, because that window is overnight. */
export const findEndTimeError = (startTime, endTime) =>
  startTime === endTime && 'pickupEndNotAfterStart';
