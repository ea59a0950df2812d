import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/core/time/zones';

/** The time in milliseconds, renewed at this interval. */
export function useNow(everyMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
