import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { NarrationClip } from '@/core/api/tours';
import { serverUrl } from '@/services/api';
import { keepFile } from '@/services/files';

export type AudioFile = Pick<NarrationClip, 'audioUrl' | 'audioBytes' | 'audioMd5'>;
export type Transfer = { signal: AbortSignal; onBytes: (bytes: number) => void };

/** Android leaves half a file when a download fails, and a Wi-Fi login page answers 200. */
export async function fetchVerified(
  audio: AudioFile,
  name: string,
  { signal, onBytes }: Transfer,
): Promise<void> {
  const partial = new File(Paths.cache, randomUUID());
  try {
    await File.downloadFileAsync(serverUrl(audio.audioUrl), partial, {
      signal,
      onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
    });
    if (partial.size !== audio.audioBytes || partial.md5 !== audio.audioMd5) {
      throw new Error(`${name} arrived damaged`);
    }
    await keepFile(partial.uri, name);
  } finally {
    if (partial.exists) partial.delete();
  }
}
