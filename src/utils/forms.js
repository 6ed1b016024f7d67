import { getIn, setIn } from 'formik';

const LIMIT_CODES = {
  too_small: { string: 'minLength', number: 'minValue', array: 'minItems' },
  too_big: { string: 'maxLength', number: 'maxValue', array: 'maxItems' },
};

/** Returns a field error code, followed by "|limit" for a violated limit. */
const getDefaultErrorCode = issue => {
  if ([undefined, null, ''].includes(issue.input)) {
    return 'required';
  }
  const limitCode = LIMIT_CODES[issue.code]?.[issue.origin];
  if (limitCode) {
    return `${limitCode}|${issue.minimum ?? issue.maximum}`;
  }
  return issue.format === 'email' ? 'invalidEmail' : 'invalid';
};

/** Adapts a zod schema to Formik's `validate`; keeps each field's first code. */
export const createValidator = schema => values => {
  const { error } = schema.safeParse(values, { error: getDefaultErrorCode });
  return (error?.issues ?? []).reduce((errors, issue) => {
    const path = issue.path.join('.');
    return getIn(errors, path) ? errors : setIn(errors, path, issue.message);
  }, {});
};

/** `errorCode` is a key of errors:fields, or a key with its own namespace. */
export const translateFieldError = (t, errorCode) => {
  const [code, limit] = errorCode.split('|');
  const key = code.includes(':') ? code : `errors:fields.${code}`;
  return t([key, 'errors:fields.invalid'], { limit });
};

/**
 * Shows the `fields` of an API error beside their form fields.
 * @param fieldNames Maps API field names to form field names where they differ.
 * @returns {boolean} Whether the error had any field.
 */
export const applyFieldErrors = (error, formikHelpers, fieldNames = {}) => {
  const fieldErrors = Object.entries(error?.fields ?? {});
  fieldErrors.forEach(([apiFieldName, code]) => {
    const name = fieldNames[apiFieldName] ?? apiFieldName;
    formikHelpers.setFieldTouched(name, true, false);
    formikHelpers.setFieldError(name, code);
  });
  return fieldErrors.length > 0;
};
