import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import axios from 'axios';

import { serverUrl } from '@/services/api';
import { keepFile } from '@/services/files';
import type { AudioFile, Transfer } from '@/services/tourAudio/fetchVerified';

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
  const checksum = bytesToHex(md5(new Uint8Array(await data.arrayBuffer())));
  if (checksum !== audio.audioMd5) throw new Error(`${name} arrived damaged`);
  const uri = URL.createObjectURL(data);
  await keepFile(uri, name).finally(() => URL.revokeObjectURL(uri));
}
