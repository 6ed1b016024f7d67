import { useFormikContext } from 'formik';

// A pin in a new place drops the corrections made for the previous one.
const DERIVED_REGION = { countryCode: '', timeZone: '' };

/** Changes the pin of the store form. */
export const useStorePin = () => {
  const { values, setFormikState } = useFormikContext();
  const locatedAddress = values.address.trim();

  // setValues would restore the values of the render that began a slow lookup.
  const updatePin = changes =>
    setFormikState(state => ({
      ...state,
      values: { ...state.values, locatedAddress, ...changes },
      errors: { ...state.errors, point: undefined },
    }));

  return {
    /** A geocoded point is a town or postcode centre, so it needs confirmation. */
    suggestPin: ({ point }) =>
      updatePin({ ...DERIVED_REGION, point, isPinConfirmed: false }),
    relocatePin: point =>
      updatePin({ ...DERIVED_REGION, point, isPinConfirmed: true }),
    movePin: point => updatePin({ point, isPinConfirmed: true }),
  };
};
