import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns a timestamp in milliseconds that keeps countdowns current. */
export const useCurrentTime = () => {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(
      () => setCurrentTime(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return currentTime;
};
