import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { endSession, getMe, updateMe, type User } from '@/core/api/accounts';
import type { Input } from '@/core/api/endpoint';
import { call, setToken, tokenRefused } from '@/services/api';
import { queryClient } from '@/services/queries';
import { forgetSavedAnswers } from '@/services/savedAnswers';
import { createSignal } from '@/services/signal';
import { readStoredToken, storeToken } from '@/services/tokenVault';

const USER_KEY = 'user-v1';

type SessionState = {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Kept after a 401, to tell whether the same person comes back. */
  user: User | null;
  token: string | null;
  /** True while a tour is moving: a 401 then waits. */
  isHeld: boolean;
  isExpired: boolean;
};

export const useSession = create<SessionState>(() => ({
  status: 'restoring',
  user: null,
  token: null,
  isHeld: false,
  isExpired: false,
}));

const accountLeft = createSignal();

/** The user signed out, or someone else signed in: drop what was theirs. A mere 401 is not this. */
export const onAccountLeft = accountLeft.on;

tokenRefused.on(() => {
  useSession.setState({ isExpired: true });
  void leaveIfExpired();
});

/** Safe to call again. A locked keychain leaves the user signed in, to be read on the next call. */
export async function restoreSession(): Promise<void> {
  const { status, token: known } = useSession.getState();
  if (status === 'signedOut' || known) return;
  const stored = await AsyncStorage.getItem(USER_KEY);
  // With no stored user, a token is one that outlived an uninstall.
  const token = stored ? await readStoredToken().catch(() => undefined) : null;
  setToken(token ?? null);
  useSession.setState({
    status: token === null ? 'signedOut' : 'signedIn',
    user: stored ? JSON.parse(stored) : null,
    token: token ?? null,
  });
}

export async function beginSession(token: string, user: User): Promise<void> {
  const previous = useSession.getState().user;
  if (previous && previous.id !== user.id) await forgetAccount();
  await storeToken(token);
  await rememberUser(user);
  setToken(token);
  useSession.setState({ status: 'signedIn', token, isExpired: false });
}

/** Call after anything that may have changed the membership. Offline, the known user stands. */
export async function refreshUser(): Promise<void> {
  await call(getMe).then(rememberUser, () => {});
}

export async function updateUser(body: Input<typeof updateMe>['body']): Promise<void> {
  await rememberUser(await call(updateMe, { body }));
}

export async function signOut(): Promise<void> {
  // Not awaited: signing out must work with no signal.
  call(endSession).catch(() => {});
  await dropToken();
  await forgetAccount();
}

export function holdSignIn(isHeld: boolean): void {
  if (isHeld === useSession.getState().isHeld) return;
  useSession.setState({ isHeld });
  void leaveIfExpired();
}

async function leaveIfExpired(): Promise<void> {
  const { isExpired, isHeld } = useSession.getState();
  if (isExpired && !isHeld) await dropToken();
}

async function rememberUser(user: User): Promise<void> {
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

async function dropToken(): Promise<void> {
  setToken(null);
  useSession.setState({ status: 'signedOut', token: null });
  await storeToken(null);
}

async function forgetAccount(): Promise<void> {
  accountLeft.emit();
  queryClient.clear();
  useSession.setState({ user: null, isExpired: false });
  await Promise.all([AsyncStorage.removeItem(USER_KEY), forgetSavedAnswers()]);
}
