import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';

// Not in the folder itself: a socket's path may have only about 100 characters.
const SOCKETS = process.platform === 'win32' ? '\\\\.\\pipe\\' : '/tmp/';

/**
 * Resolves with the way to release the folder, or undefined if another process holds it. The lock is
 * a listening socket: the system answers for a busy or paused holder, and never for a killed one.
 */
export async function lockFolder(folder: string): Promise<(() => void) | undefined> {
  const name = createHash('sha256')
    .update(await realpath(folder))
    .digest('hex')
    .slice(0, 32);
  const path = `${SOCKETS}wine-tour-guide-${name}.lock`;
  if (await isAbandoned(path)) await rm(path, { force: true });
  const lock = createServer((socket) => socket.destroy()).unref();
  return once(lock.listen(path), 'listening').then(
    () => () => void lock.close(),
    (error: NodeJS.ErrnoException) =>
      error.code === 'EADDRINUSE' ? undefined : Promise.reject(error),
  );
}

function isAbandoned(path: string): Promise<boolean> {
  const probe = connect(path);
  return once(probe, 'connect')
    .then(
      () => false,
      (error: NodeJS.ErrnoException) => error.code === 'ECONNREFUSED',
    )
    .finally(() => probe.destroy());
}
