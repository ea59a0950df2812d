import { createApiCall } from '@/core/api/client';
import { serverAddress } from '@/services/serverAddress';
import { createSignal } from '@/services/signal';

let sessionToken: string | null = null;

export const tokenRefused = createSignal();
export const serverReachable = createSignal<boolean>();
export const serverTimeHeard = createSignal<number>();

/** Resolves with the endpoint's answer, or throws a `Refusal` or a `NoAnswer`. */
export const call = createApiCall({
  baseUrl: serverAddress,
  readToken: currentToken,
  onSignedOut: tokenRefused.emit,
  onReachable: serverReachable.emit,
  onServerTime: serverTimeHeard.emit,
});

function currentToken(): string | null {
  return sessionToken;
}

export function setToken(token: string | null): void {
  sessionToken = token;
}

/** The server answers with paths, such as a signed audio link. */
export function serverUrl(path: string): string {
  return serverAddress + path;
}
