import { createHash } from 'node:crypto';

import { parseBuffer, type IFormat } from 'music-metadata';

import { Refusal } from '@/core/refusal';
import type { AudioFacts } from '@/server/db/schema/editorial';
import { countMp3Frames } from '@/server/features/editorial/mp3Frames';

/** A file this much shorter than its header promises was cut off. */
const MIN_SHARE_PRESENT = 0.9;
const MIN_DURATION_S = 0.5;
/** What a recorder writes when it cannot go back to fill in a WAV's size. */
const UNKNOWN_WAV_SIZE = 0x7f000000;

/** Only what both iOS and Android play. WAV format 65534 is PCM of over 16 bits. */
function suffixFor({ container = '', codec = '', hasVideo }: IFormat): string | undefined {
  if (container === 'MPEG' && codec.includes('Layer 3')) return 'mp3';
  if (container === 'WAVE' && /^PCM|65534/.test(codec)) return 'wav';
  if (/M4A|mp4|isom/.test(container) && codec.includes('AAC') && !hasVideo) return 'm4a';
  return undefined;
}

function soundIn(bytes: Buffer, suffix: string, statedS: number) {
  if (suffix === 'mp3') {
    const { seconds, statesLength } = countMp3Frames(bytes);
    return { duration: seconds, sharePresent: statesLength ? seconds / statedS : 1 };
  }
  const statedBytes = suffix === 'wav' ? bytes.readUInt32LE(4) : 0;
  const isStated = statedBytes > 0 && statedBytes < UNKNOWN_WAV_SIZE;
  return { duration: statedS, sharePresent: isStated ? bytes.length / statedBytes : 1 };
}

/** Judges a file by its bytes, not its name. The key follows the content, so a new file is a new key. */
export async function measureAudio(bytes: Buffer, fileName: string): Promise<AudioFacts> {
  const broken = (why: string) => new Refusal(415, 'brokenAudio', `${fileName} ${why}`);
  const { format } = await parseBuffer(bytes, undefined, {
    duration: true,
    skipCovers: true,
  }).catch(() => {
    throw broken('is not audio, or is damaged. Use MP3, M4A (AAC) or WAV.');
  });
  const suffix = suffixFor(format);
  if (!suffix) throw broken('is not audio that phones can play. Use MP3, M4A (AAC) or WAV.');
  const { duration, sharePresent } = soundIn(bytes, suffix, format.duration ?? 0);
  if (!(duration >= MIN_DURATION_S && Number.isFinite(duration))) throw broken('holds no sound.');
  if (sharePresent < MIN_SHARE_PRESENT)
    throw broken('is cut short: part of the recording is missing.');
  const digest = (algorithm: string) => createHash(algorithm).update(bytes).digest('hex');
  return {
    audioKey: `audio/${digest('sha256').slice(0, 32)}.${suffix}`,
    audioBytes: bytes.length,
    audioMd5: digest('md5'),
    durationS: Math.ceil(duration),
  };
}
