import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 1000;

/** Returns the current time in milliseconds, and re-renders every second. */
export const useNow = () => {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return nowMs;
};
