import { create } from 'zustand';

import { getServerInfo } from '@/core/api/accounts';
import { call, serverReachable } from '@/services/api';
import { refreshReads } from '@/services/queries';
import { createSignal } from '@/services/signal';

const PROBE_EVERY_MS = 4000;

/** Online means that our server answered the latest call. */
export const useConnection = create(() => ({ isOnline: true }));

const backOnline = createSignal();

export const onBackOnline = backOnline.on;

serverReachable.on((isOnline) => {
  if (isOnline === useConnection.getState().isOnline) return;
  useConnection.setState({ isOnline });
  if (isOnline) backOnline.emit();
});

/** While offline, keeps asking whether the server is back. Returns the function that stops. */
export function watchConnection(): () => void {
  const stopRefreshing = onBackOnline(refreshReads);
  const probe = setInterval(() => {
    if (!useConnection.getState().isOnline) call(getServerInfo).catch(() => {});
  }, PROBE_EVERY_MS);
  return () => {
    stopRefreshing();
    clearInterval(probe);
  };
}
