import { useField } from 'formik';
import DateTimeField from './DateTimeField';
import { useFieldError } from './useFieldError';

/** A DateTimeField bound to the Formik field `name`. */
const FormDateTimeField = ({ name, ...fieldProps }) => {
  const [{ value }, , { setValue, setTouched }] = useField(name);
  const error = useFieldError(name);

  const handleChange = nextValue => {
    setTouched(true, false);
    setValue(nextValue);
  };

  return (
    <DateTimeField
      value={value}
      error={error}
      onChange={handleChange}
      {...fieldProps}
    />
  );
};

export default FormDateTimeField;
