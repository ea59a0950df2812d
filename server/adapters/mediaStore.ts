import type { Readable } from 'node:stream';

/** Both ends included, as in an HTTP range. */
export type ByteRange = { start: number; end: number };

/** Keys are `folder/name.suffix`, made by the server. The suffix is the true type: iOS needs it. */
export type MediaStore = {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Undefined when there is no such file. */
  sizeOf(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  remove(key: string): Promise<void>;
  /** Those of one folder, or of all. */
  keys(folder?: string): Promise<string[]>;
};
