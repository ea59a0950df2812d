import { isLastingRefusal } from '@/core/refusal';
import { takeTurns } from '@/services/turns';

const POSITION_DIGITS = 12;

export type WriteKind<Payload = unknown, Result = unknown> = {
  /** Stored with each write, so it must never change. */
  name: string;
  /** A lane's writes go out one at a time, in order. A lane that is stuck holds up no other. */
  lane: string;
  /** Must be safe to repeat: the app may die between the answer and the write's removal. */
  send(payload: Payload): Promise<Result>;
};

export type QueuedWrite<Payload = unknown> = {
  key: string;
  kind: string;
  lane: string;
  payload: Payload;
  /** A refused write is never sent again. It stays until it is discarded, so that a kill loses no report. */
  refusal?: { code: string; message: string };
};

export type Outcome<Result> =
  | { status: 'sent'; result: Result }
  | { status: 'refused'; key: string; code: string; message: string }
  | { status: 'waiting' };

export type QueueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

type QueueOptions = {
  storage: QueueStorage;
  accountId: string;
  kindNamed(name: string): WriteKind | undefined;
  onChange(writes: QueuedWrite[]): void;
};

export type Queue = Awaited<ReturnType<typeof openQueue>>;

export function queuePrefix(accountId: string): string {
  return `outbox.v1.${accountId}.`;
}

/** One account's writes, each under a storage key of its own: a kill or a bad record costs no other. */
export async function openQueue({ storage, accountId, kindNamed, onChange }: QueueOptions) {
  const prefix = queuePrefix(accountId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  const stored = await Promise.all(keys.map((key) => storage.getItem(key)));
  let writes = stored.flatMap(readWrite);
  let lastPosition = parseInt(keys.at(-1)?.slice(prefix.length) ?? '0', 10);
  const inTurn = takeTurns();
  let isOpen = true;
  const busyLanes = new Map<string, Promise<void>>();
  const watchers = new Map<string, (outcome: Outcome<unknown>) => void>();

  function publish(next: QueuedWrite[]) {
    writes = next;
    if (isOpen) onChange(writes);
  }

  async function discard(key: string) {
    await storage.removeItem(key);
    publish(writes.filter((write) => write.key !== key));
  }

  async function attempt(write: QueuedWrite): Promise<Outcome<unknown>> {
    const kind = kindNamed(write.kind);
    if (!kind || !isOpen) return { status: 'waiting' };
    try {
      const result = await kind.send(write.payload);
      await discard(write.key);
      return { status: 'sent', result };
    } catch (error) {
      if (!isOpen || !isLastingRefusal(error)) return { status: 'waiting' };
      const refusal = { code: error.code, message: error.message };
      return { status: 'refused', key: write.key, ...refusal };
    }
  }

  async function markRefused(
    write: QueuedWrite,
    { code, message }: { code: string; message: string },
  ) {
    if (!writes.includes(write)) return;
    const refused = { ...write, refusal: { code, message } };
    await storage.setItem(write.key, JSON.stringify(refused));
    publish(writes.map((other) => (other === write ? refused : other)));
  }

  async function drainLane(lane: string) {
    const due = () => writes.filter((write) => write.lane === lane && !write.refusal);
    try {
      for (let [write] = due(); write; [write] = due()) {
        const outcome = await attempt(write);
        if (outcome.status === 'waiting') return;
        if (outcome.status === 'refused') await markRefused(write, outcome);
        watchers.get(write.key)?.(outcome);
      }
    } finally {
      busyLanes.delete(lane);
      for (const { key } of due()) watchers.get(key)?.({ status: 'waiting' });
    }
  }

  /** Sends what it can. Resolves when every lane is empty or stuck. */
  async function drain(): Promise<void> {
    for (const { lane, refusal } of writes) {
      if (!refusal && !busyLanes.has(lane)) busyLanes.set(lane, drainLane(lane));
    }
    await Promise.allSettled(busyLanes.values());
  }

  /** Resolves once the write is stored. `outcome` then tells how its first try went. */
  async function add<Payload, Result>(kind: WriteKind<Payload, Result>, payload: Payload) {
    const position = String(++lastPosition).padStart(POSITION_DIGITS, '0');
    // The suffix keeps two browser tabs from writing over each other.
    const key = `${prefix}${position}-${Math.random().toString(36).slice(2)}`;
    const write = { key, kind: kind.name, lane: kind.lane, payload };
    // Saves take turns, so that a quick one cannot overtake a slow one.
    await inTurn(() => storage.setItem(key, JSON.stringify(write)));

    const outcome = new Promise<Outcome<unknown>>((resolve) => watchers.set(key, resolve));
    void outcome.then(() => watchers.delete(key));
    publish([...writes, write]);
    void drain();
    return { key, outcome: outcome as Promise<Outcome<Result>> };
  }

  onChange(writes);
  return {
    add,
    drain,
    discard,
    /** Nothing more is sent: the next request would carry another account's token. */
    close: () => void (isOpen = false),
  };
}

/** An unreadable record is left in storage as it is. */
function readWrite(text: string | null): QueuedWrite[] {
  try {
    return text === null ? [] : [JSON.parse(text)];
  } catch {
    return [];
  }
}
