import { useContext, useEffect, useRef } from 'react';
import { FocusedFieldContext } from '../layout/FieldScrollView';

/** Returns the ref of a view that stays above the keyboard while `isFocused`. */
export const useFieldReveal = isFocused => {
  const fieldRef = useRef(null);
  // A field in a fixed footer has no scroll view around it.
  const setFocusedField = useContext(FocusedFieldContext);

  useEffect(() => {
    if (isFocused && setFocusedField) {
      setFocusedField(fieldRef.current);
      return () => setFocusedField(null);
    }
  }, [isFocused, setFocusedField]);

  return fieldRef;
};
