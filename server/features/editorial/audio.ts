import { createHash } from 'node:crypto';

import { parseBuffer, type IFormat } from 'music-metadata';

import { Refusal } from '@/core/refusal';
import type { AudioFacts } from '@/server/db/schema/editorial';

/** A file this much shorter than its header promises was cut off. */
const MIN_SHARE_PRESENT = 0.9;

/** Only what both iOS and Android play. */
function suffixFor({ container = '', codec = '', hasVideo }: IFormat): string | undefined {
  if (container === 'MPEG' && codec.includes('Layer 3')) return 'mp3';
  if (container === 'WAVE' && codec === 'PCM') return 'wav';
  if (/M4A|mp4|isom/.test(container) && codec.includes('AAC') && !hasVideo) return 'm4a';
  return undefined;
}

/** Judges a file by its bytes, not its name. The key follows the content, so a new file is a new key. */
export async function measureAudio(bytes: Uint8Array, fileName: string): Promise<AudioFacts> {
  const broken = (why: string) => new Refusal(415, 'brokenAudio', `${fileName} ${why}`);
  const { format } = await parseBuffer(bytes, undefined, {
    duration: true,
    skipCovers: true,
  }).catch(() => {
    throw broken('is not audio, or is damaged. Use MP3, M4A (AAC) or WAV.');
  });
  const suffix = suffixFor(format);
  if (!suffix) throw broken('is not audio that phones can play. Use MP3, M4A (AAC) or WAV.');
  const { duration = 0, bitrate = 0 } = format;
  if (!(duration >= 0.5 && Number.isFinite(duration))) throw broken('holds no sound.');
  if (bytes.length < ((duration * bitrate) / 8) * MIN_SHARE_PRESENT) {
    throw broken('is cut short: part of the recording is missing.');
  }
  const digest = (algorithm: string) => createHash(algorithm).update(bytes).digest('hex');
  return {
    audioKey: `audio/${digest('sha256').slice(0, 32)}.${suffix}`,
    audioBytes: bytes.length,
    audioMd5: digest('md5'),
    durationS: Math.ceil(duration),
  };
}
