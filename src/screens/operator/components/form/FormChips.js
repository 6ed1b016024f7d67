import { useField } from 'formik';

import {
  ChipGroup,
  FieldFrame,
  MultiSelectChips,
  useFieldError,
} from '../../../../components';

/** Chips bound to the Formik field `name`; an array value allows several. */
const FormChips = ({ name, label, hint, options, chipStyle }) => {
  const [{ value }, , { setValue }] = useField(name);
  const error = useFieldError(name);
  const chipProps = { label, options, onChange: setValue };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {Array.isArray(value) ? (
        <MultiSelectChips values={value} {...chipProps} />
      ) : (
        <ChipGroup value={value} chipStyle={chipStyle} {...chipProps} />
      )}
    </FieldFrame>
  );
};

export default FormChips;
