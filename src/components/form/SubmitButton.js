import { useFormikContext } from 'formik';

import Button from '../Button';

/** Also shows progress when the form was submitted with the return key. */
const SubmitButton = buttonProps => {
  const { isSubmitting, submitForm } = useFormikContext();

  return (
    <Button isLoading={isSubmitting} onPress={submitForm} {...buttonProps} />
  );
};

export default SubmitButton;
