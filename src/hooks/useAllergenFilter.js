import { useState } from 'react';
import { useUpdateMeMutation } from '../api';
import { useBrowseParams } from './useBrowseParams';
import { useErrorMessage } from './useErrorMessage';

/** A draft of the user's excluded allergens, which `save` stores in the account. */
export const useAllergenFilter = () => {
  const { excludedAllergens: savedAllergens = [] } = useBrowseParams();
  const getErrorMessage = useErrorMessage();
  const [updateMe, { error }] = useUpdateMeMutation();
  const [draft, setAllergens] = useState(null);

  const allergens = draft ?? savedAllergens;
  const isDirty =
    allergens.length !== savedAllergens.length ||
    allergens.some(allergen => !savedAllergens.includes(allergen));

  /** Resolves whether the account now holds the draft. */
  const save = async () =>
    !isDirty || !(await updateMe({ excludedAllergens: allergens })).error;

  return {
    allergens,
    setAllergens,
    isDirty,
    save,
    errorMessage: getErrorMessage(error),
  };
};
