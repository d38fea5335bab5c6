import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time, updated often enough for text that counts minutes. */
export function useCurrentTime(): Date {
  const [time, setTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setTime(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return time;
}
