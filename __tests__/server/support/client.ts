import { createApiCall } from '@/core/api/client';

export const PATIENCE_MS = 100_000;

/** The apps' own client, but slow to give up, so that no test depends on the machine's speed. */
export function clientFor(baseUrl: string, token: string | null = null) {
  return createApiCall({ baseUrl, readToken: () => token, timeoutMs: PATIENCE_MS });
}
