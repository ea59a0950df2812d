import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const PAUSE_MS = 250;

/** What was typed, once the typing pauses. Clearing takes effect at once. */
export function useDebounced(typed: string): string {
  const [settled, setSettled] = useState(typed);
  const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);
  useEffect(() => {
    settle(typed);
    if (!typed) settle.flush();
    return settle.cancel;
  }, [settle, typed]);
  return settled;
}
