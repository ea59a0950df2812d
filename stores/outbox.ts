import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { SECOND_MS } from '@/core/time/zones';
import { onForeground } from '@/services/foreground';
import {
  openQueue,
  queuePrefix,
  type Outcome,
  type Queue,
  type QueuedWrite,
  type WriteKind,
} from '@/services/outbox/queue';
import { refreshReads } from '@/services/queries';
import { showToast } from '@/services/toast';
import { onBackOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 60 * SECOND_MS;
/** How long a traveller watches a spinner before hearing that the write is safe and waiting. */
const PATIENCE_MS = 5 * SECOND_MS;

type WriteDefinition<Payload = unknown, Result = unknown> = WriteKind<Payload, Result> & {
  /** What to say, once, about a write that was refused with nobody watching. It is then dropped. */
  describeRefusal?(payload: Payload, reason: string): string;
  /** News worth a toast, from a write that went out with nobody watching. */
  describeResult?(payload: Payload, result: Result): string | undefined;
};

/** The signed-in account's writes that are waiting or refused, oldest first. */
export const useOutbox = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

const kinds = new Map<string, WriteDefinition>();
const watchedPayloads = new Set<unknown>();
const reportedKeys = new Set<string>();
const news: string[] = [];
let current: { accountId: string; queue: Promise<Queue> } | undefined;

/**
 * Adds a kind of write. Its module must load at start-up, or its lane waits until it does. Without
 * `describeRefusal` a refused write stays in `useOutbox`, for its own screen to show and discard.
 */
export function defineWrite<Payload, Result>(kind: WriteDefinition<Payload, Result>) {
  kinds.set(kind.name, {
    ...kind,
    async send(payload: Payload) {
      const result = await kind.send(payload);
      const text = watchedPayloads.has(payload)
        ? undefined
        : kind.describeResult?.(payload, result);
      if (text) news.push(text);
      void refreshReads();
      return result;
    },
  });
  return kind;
}

export function writesOfKind<Payload>(writes: QueuedWrite[], { name }: WriteKind<Payload>) {
  return writes.filter(({ kind }) => kind === name) as QueuedWrite<Payload>[];
}

/** Resolves once the write is stored on the phone, and rejects if it could not be. */
export async function enqueue<Payload>(kind: WriteKind<Payload>, payload: Payload): Promise<void> {
  await (await ownQueue()).add(kind, payload);
}

/** Like `enqueue`, but waits a moment for the server. A refusal is then the caller's to show. */
export async function enqueueAndWatch<Payload, Result>(
  kind: WriteKind<Payload, Result>,
  payload: Payload,
): Promise<Outcome<Result>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  watchedPayloads.add(payload);
  try {
    const queue = await ownQueue();
    const outcome = await Promise.race([
      (await queue.add(kind, payload)).outcome,
      new Promise<Outcome<Result>>((resolve) => {
        timer = setTimeout(resolve, PATIENCE_MS, { status: 'waiting' });
      }),
    ]);
    if (outcome.status === 'refused') await queue.discard(outcome.key);
    return outcome;
  } finally {
    clearTimeout(timer);
    watchedPayloads.delete(payload);
  }
}

export async function discardWrite(key: string): Promise<void> {
  await (await ownQueue()).discard(key);
}

/** For an account that was deleted. Merely signing out keeps its writes for the next sign-in. */
export async function eraseOutbox(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(queuePrefix(accountId))));
}

/** Sends and reports the signed-in account's writes until the returned function is called. */
export function runOutbox(): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function sync() {
    void ownQueue().then((queue) => queue.drain());
    report();
  }

  function scheduleRetry() {
    if (useOutbox.getState().writes.every(({ refusal }) => refusal)) failures = 0;
    else
      retry ??= setTimeout(tryAgain, Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++));
  }

  function tryAgain() {
    retry = undefined;
    sync();
    scheduleRetry();
  }

  const subscriptions = [
    onForeground(sync),
    onBackOnline(sync),
    useOutbox.subscribe(scheduleRetry),
    useOutbox.subscribe(report),
    useSession.subscribe(report),
  ];
  sync();
  return () => {
    subscriptions.forEach((stop) => stop());
    clearTimeout(retry);
    closeQueue();
  };
}

function ownQueue(): Promise<Queue> {
  const accountId = useSession.getState().user?.id;
  if (!accountId) return Promise.reject(new Error('The outbox needs a signed-in user'));
  if (current) return current.queue;

  const queue = openQueue({
    storage: AsyncStorage,
    accountId,
    kindNamed: (name) => kinds.get(name),
    onChange: (writes) => current?.queue === queue && useOutbox.setState({ writes }),
  });
  current = { accountId, queue };
  return queue;
}

useSession.subscribe(({ user }) => {
  if (current && current.accountId !== user?.id) closeQueue();
});

function closeQueue(): void {
  void current?.queue.then((queue) => queue.close());
  current = undefined;
  news.length = 0;
  useOutbox.setState({ writes: [] });
}

/** Holds its tongue while a tour is moving or the app is out of sight. */
function report(): void {
  if (useSession.getState().isHeld || AppState.currentState === 'background') return;
  const lines = news.splice(0);
  for (const { key, kind, payload, refusal } of useOutbox.getState().writes) {
    if (!refusal || reportedKeys.has(key) || watchedPayloads.has(payload)) continue;
    const line = kinds.get(kind)?.describeRefusal?.(payload, refusal.message);
    if (!line) continue;
    lines.push(line);
    reportedKeys.add(key);
    void discardWrite(key);
  }
  if (lines.length > 0) showToast(lines.join('\n'));
}
