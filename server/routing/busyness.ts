import { performance } from 'node:perf_hooks';

import { SECOND_MS } from '@/core/time/zones';

export const BUSYNESS_WINDOW_MS = SECOND_MS;
const BUSY_SHARE = 0.4;

/** The returned function says whether this process was busy over about the last second. */
export function watchBusyness(): () => boolean {
  let windowStart = performance.eventLoopUtilization();
  let isBusy = false;
  return () => {
    const { idle, active, utilization } = performance.eventLoopUtilization(windowStart);
    if (idle + active >= BUSYNESS_WINDOW_MS) {
      windowStart = performance.eventLoopUtilization();
      isBusy = utilization > BUSY_SHARE;
    }
    return isBusy;
  };
}
