import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';

import type { MediaStore } from '@/server/adapters/mediaStore';

const KEY = /^[\w-]+\/[\w-][\w.-]*$/;

export function diskMedia(root: string): MediaStore {
  function pathOf(key: string): string {
    if (!KEY.test(key)) throw new Error('Not a media key');
    return join(root, key);
  }

  return {
    async put(key, bytes) {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      // Renamed into place, so that a crash never leaves half a file under a real key.
      const partial = join(root, `${randomUUID()}.partial`);
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, pathOf(key));
    },
    sizeOf: (key) =>
      stat(pathOf(key)).then(
        ({ size }) => size,
        () => undefined,
      ),
    read: async (key, range) => createReadStream(pathOf(key), range),
    remove: (key) => rm(pathOf(key), { force: true }),
    async keys(folder = '') {
      await mkdir(join(root, folder), { recursive: true });
      const names = await readdir(join(root, folder), { recursive: true });
      return names
        .map((name) => join(folder, name).replaceAll(sep, '/'))
        .filter((key) => KEY.test(key));
    },
  };
}
