import { create } from 'zustand';

import { SECOND_MS } from '@/core/time/zones';
import { serverTimeHeard } from '@/services/api';

/** Less than this is the network's delay, and following it would make a countdown stutter. */
const NOISE_MS = 3 * SECOND_MS;

/** How far the server's clock is ahead of the phone's. */
export const useServerClock = create(() => ({ aheadMs: 0 }));

serverTimeHeard.on((at) => {
  const aheadMs = at - Date.now();
  if (Math.abs(aheadMs - useServerClock.getState().aheadMs) > NOISE_MS)
    useServerClock.setState({ aheadMs });
});
