import { useFormik } from 'formik';

import { applyFieldErrors } from '../utils/forms';
import { useLeaveConfirmation } from './useLeaveConfirmation';

/**
 * A form that submits to the API and asks before unsaved input is discarded.
 * An API error without fields becomes `formik.status`.
 * @param options.save Resolves to a mutation's `{data}` or `{error}`.
 */
export const useApiForm = ({
  initialValues,
  validate,
  fieldNames,
  save,
  onSaved,
  hasLeaveConfirmation = true,
}) => {
  const formik = useFormik({
    initialValues,
    validate,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      const { data, error } = await save(values);
      if (!error) {
        allowLeave();
        onSaved?.(data);
      } else if (!applyFieldErrors(error, helpers, fieldNames)) {
        helpers.setStatus(error);
      }
    },
  });
  const allowLeave = useLeaveConfirmation(hasLeaveConfirmation && formik.dirty);

  return { formik, allowLeave };
};
