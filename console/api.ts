import { notifications } from '@mantine/notifications';
import { keepPreviousData, QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import { t } from '@/console/i18n';
import { useStaffSession } from '@/console/session';
import { createApiCall, NoAnswer } from '@/core/api/client';
import type { Answer, Endpoint, Input, InputArgs } from '@/core/api/endpoint';
import { Refusal } from '@/core/refusal';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export const call = createApiCall({
  baseUrl: window.location.origin,
  readToken: () => useStaffSession.getState().token,
  onSignedOut: () => setToken(null),
});

export function setToken(token: string | null): void {
  queryClient.clear();
  useStaffSession.setState({ token });
}

type ReadOptions = { enabled?: boolean; keepPrevious?: boolean; pollMs?: number | false };

/** Refreshed after every write and every live event. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: InputArgs<E, [options?: ReadOptions]>
) {
  return useQuery<Answer<E>>({
    queryKey: [endpoint.method, endpoint.path, input],
    queryFn: () => call<Endpoint>(endpoint, input) as Promise<Answer<E>>,
    enabled: options.enabled,
    refetchInterval: options.pollMs,
    ...(options.keepPrevious && { placeholderData: keepPreviousData }),
  });
}

/** A failure shows as a notification unless `quiet`; `success` is shown when it works. */
export function useWrite<E extends Endpoint>(endpoint: E, { quiet = false, success = '' } = {}) {
  return useMutation<Answer<E>, Error, Input<E>>({
    mutationFn: (input) => call<Endpoint>(endpoint, input) as Promise<Answer<E>>,
    onSuccess: () =>
      success && notifications.show({ message: success, closeButtonProps: closeLabel() }),
    onError: quiet ? undefined : showFailure,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** Saves the answer of a `'file'` endpoint. */
export async function download<E extends Endpoint & { answer: 'file' }>(
  fileName: string,
  endpoint: E,
  ...args: InputArgs<E>
): Promise<void> {
  try {
    const text = String(await call(endpoint, ...args));
    // Decoding dropped the byte-order mark that spreadsheets need.
    const href = URL.createObjectURL(new Blob([fileName.endsWith('.csv') ? '\uFEFF' : '', text]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  } catch (error) {
    showFailure(error);
  }
}

export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return t(`shell.failure.${error instanceof NoAnswer ? error.reason : 'serverFault'}`);
}

export function showFailure(error: unknown): void {
  notifications.show({
    color: 'danger',
    message: describeFailure(error),
    closeButtonProps: closeLabel(),
  });
}

function closeLabel() {
  return { 'aria-label': t('shell.close') };
}
