import { useEffect, useState } from 'react';

import { isoAfter, MINUTE_MS } from '@/core/time/zones';
import { useServerClock } from '@/stores/serverClock';

/** The time in milliseconds, renewed at this interval. */
export function useNow(everyMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** For deadlines that the server enforces, which a phone with a wrong clock would misjudge. */
export function useServerNow(everyMs?: number): string {
  return isoAfter(useNow(everyMs), useServerClock().aheadMs);
}
