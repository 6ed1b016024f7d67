import { useCallback, useContext, useRef } from 'react';

import { FormScrollContext } from '../../../../components/form/FormScreen';
import { spacing } from '../../../../theme';

/** Scrolls the FormScreen so that the view with `viewRef` is at its top. */
export const useScrollIntoView = () => {
  const scrollRef = useContext(FormScrollContext);
  const viewRef = useRef(null);

  const scrollIntoView = useCallback(
    () =>
      viewRef.current.measureLayout(
        scrollRef.current.getInnerViewRef(),
        (_x, y) => scrollRef.current?.scrollTo({ y: y - spacing.md }),
      ),
    [scrollRef],
  );

  return { viewRef, scrollIntoView };
};
