/** Returns the props of a field whose return key focuses `nextFieldRef`. */
export const getNextKeyProps = nextFieldRef => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => nextFieldRef.current.focus(),
});

/** Returns the props of a field whose return key submits the form once. */
export const getSubmitKeyProps = ({ isSubmitting, submitForm }) => ({
  returnKeyType: 'go',
  onSubmitEditing: isSubmitting ? undefined : submitForm,
});
