import { join } from 'node:path';

import { open, TransactionFlags } from 'lmdb';

export type Shelf = ReturnType<typeof openShelf>;

/** What is worked out ahead, kept beside its graph. Processes on one disk share it. */
export function openShelf(graphDir: string) {
  const root = open({ path: join(graphDir, 'ahead') });
  return {
    section: <Value, Key extends string[]>(name: string) => root.openDB<Value, Key>({ name }),
    /** Synchronous, since a failed asynchronous commit leaves a rejection that would end the process. */
    write: (change: () => void) =>
      root.transactionSync(
        change,
        TransactionFlags.ABORTABLE |
          TransactionFlags.SYNCHRONOUS_COMMIT |
          TransactionFlags.NO_SYNC_FLUSH,
      ),
    close: () => root.close(),
  };
}
