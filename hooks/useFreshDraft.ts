import { useEffect } from 'react';

import { instantAt, MINUTE_MS } from '@/core/time/zones';
import { onForeground } from '@/services/foreground';
import { useConnection } from '@/stores/connection';
import { changeDraft, originAt, useDraft } from '@/stores/draft';
import { locate } from '@/stores/location';

const ORIGIN_FRESH_MS = 15 * MINUTE_MS;

/** A draft can lie for days, so its start is brought up to date whenever the traveller returns to it. */
export function useFreshDraft(timeZone: string | undefined): void {
  useEffect(() => {
    if (!timeZone) return undefined;
    const freshen = () => {
      dropPastStart(timeZone);
      void renewOrigin();
    };
    freshen();
    return onForeground(freshen);
  }, [timeZone]);
}

function dropPastStart(timeZone: string): void {
  const { leaveAt } = useDraft.getState();
  if (leaveAt && instantAt(leaveAt.date, leaveAt.time, timeZone).getTime() < Date.now())
    changeDraft({ leaveAt: null });
}

async function renewOrigin(): Promise<void> {
  const { origin, locatedAt = 0 } = useDraft.getState();
  if (!origin || Date.now() - locatedAt < ORIGIN_FRESH_MS) return;
  const fix = await locate();
  // Offline, the route from the old position is the only one that can be started.
  if (useConnection.getState().isOnline && useDraft.getState().origin === origin)
    changeDraft(originAt(fix));
}
