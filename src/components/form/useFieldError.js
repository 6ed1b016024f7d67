import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { translateFieldError } from '../../utils/forms';

/** Returns the translated error of a Formik field once it has been touched. */
export const useFieldError = name => {
  const { t } = useTranslation('errors');
  const [, { error, touched }] = useField(name);

  return touched && typeof error === 'string'
    ? translateFieldError(t, error)
    : undefined;
};
