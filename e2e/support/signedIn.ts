import type { User } from '@/core/api/accounts';

export type Storage = Record<string, string>;

export function travellerStorage({ token, user }: { token: string; user: User }): Storage {
  return { sessionToken: token, 'user-v1': JSON.stringify(user) };
}

export function staffStorage({ token }: { token: string }): Storage {
  return { staffSession: JSON.stringify({ state: { token }, version: 1 }) };
}

/** Playwright's `storageState` for a browser that already holds these keys. */
export function storageStateOf(origin: string, storage: Storage) {
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
