import axios from 'axios';

import { serverUrl } from '@/services/api';
import { keepFile } from '@/services/files';
import type { AudioFile, Transfer } from '@/services/tourAudio/fetchVerified';

/** Browsers offer no MD5, so here the size alone vouches for a file. */
export async function fetchVerified(
  audio: AudioFile,
  name: string,
  { signal, onBytes }: Transfer,
): Promise<void> {
  const { data } = await axios.get<Blob>(serverUrl(audio.audioUrl), {
    responseType: 'blob',
    signal,
    onDownloadProgress: ({ loaded }) => onBytes(loaded),
  });
  if (data.size !== audio.audioBytes) throw new Error(`${name} arrived damaged`);
  const uri = URL.createObjectURL(data);
  await keepFile(uri, name).finally(() => URL.revokeObjectURL(uri));
}
