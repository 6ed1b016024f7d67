import { useRef, useState } from 'react';

/**
 * Wraps `onPress` so that, while a promise that it returned is pending,
 * isPending is true and further presses are ignored.
 */
export const usePendingPress = onPress => {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that precedes the next render.
  const isPendingRef = useRef(false);

  const handlePress = () => {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!result?.then) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    Promise.resolve(result).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  };

  return { isPending, handlePress };
};
