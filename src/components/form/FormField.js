import { useField } from 'formik';
import TextField from './TextField';
import { useFieldError } from './useFieldError';

/** A TextField bound to the Formik field `name`; `format` rewrites each input. */
const FormField = ({ name, format, onChangeText, onBlur, ...fieldProps }) => {
  const [{ value }, , { setValue, setTouched }] = useField(name);
  const error = useFieldError(name);

  const handleChangeText = text => {
    setValue(format ? format(text) : text);
    onChangeText?.(text);
  };
  // An empty field gets its error on submit. An error that appears on blur
  // would move the link or button that the user is pressing.
  const handleBlur = event => {
    if (value) {
      setTouched(true, false);
    }
    onBlur?.(event);
  };

  return (
    <TextField
      value={value}
      error={error}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
};

export default FormField;
