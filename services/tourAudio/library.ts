import { DAY_MS } from '@/core/time/zones';
import { serverUrl } from '@/services/api';
import { fileUri, listFiles, readText, removeFile, writeText } from '@/services/files';
import { fetchVerified, type AudioFile } from '@/services/tourAudio/fetchVerified';
import { takeTurns } from '@/services/turns';

const FOLDER = 'tour-audio';
const CLAIMS_FILE = 'tour/audio-claims-v1.json';
const KEEP_MS = { ahead: 30 * DAY_MS, afterTour: DAY_MS };
const AT_ONCE = 3;
const TRIES = 2;
const STALL_MS = 20_000;

type Tour = { stopIds: string[]; clips: AudioFile[] };
/** By choice of stops: the files that it needs, and until when. */
type Claims = Record<string, { names: string[]; until: number }>;

const inTurn = takeTurns();

/** The downloaded file, or else the signed link. */
export async function audioUri(audio: AudioFile): Promise<string> {
  return (await fileUri(nameOf(audio))) ?? serverUrl(audio.audioUrl);
}

export async function missingAudio(clips: AudioFile[]): Promise<AudioFile[]> {
  const stored = new Set(await listFiles(FOLDER));
  const byName = new Map(clips.map((audio) => [nameOf(audio), audio]));
  return [...byName].filter(([name]) => !stored.has(name)).map(([, audio]) => audio);
}

export function bytesOf(clips: AudioFile[]): number {
  return clips.reduce((sum, { audioBytes }) => sum + audioBytes, 0);
}

/** Fetches what is missing, each file on its own, and throws if any is still missing after that. */
export async function downloadAudio(tour: Tour, onShare: (share: number) => void): Promise<void> {
  await claim(tour, KEEP_MS.ahead);
  const missing = await missingAudio(tour.clips);
  const received = new Map<AudioFile, number>();
  const waiting = [...missing];

  async function work(): Promise<void> {
    for (let audio = waiting.shift(); audio; audio = waiting.shift()) {
      const file = audio;
      await fetchWithRetry(file, (bytes) => {
        received.set(file, Math.min(bytes, file.audioBytes));
        onShare([...received.values()].reduce((sum, each) => sum + each) / bytesOf(missing));
      });
    }
  }
  const results = await Promise.allSettled(Array.from({ length: AT_ONCE }, work));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** A finished tour's audio stays a day, for the missed stories in its summary. */
export function releaseAudio(tour: Tour): Promise<void> {
  return claim(tour, KEEP_MS.afterTour);
}

/** Removes the files that no tour has a claim on. */
export function clearUnclaimedAudio(): Promise<void> {
  return changeClaims((claims) => claims);
}

export function clearAllAudio(): Promise<void> {
  return changeClaims(() => ({}));
}

/** Named by content, with the true suffix: iOS plays nothing without one. */
function nameOf({ audioMd5, audioUrl }: AudioFile): string {
  const [, suffix = 'mp3'] = /\.(\w+)(\?|$)/.exec(audioUrl) ?? [];
  return `${FOLDER}/${audioMd5}.${suffix}`;
}

async function fetchWithRetry(audio: AudioFile, onBytes: (bytes: number) => void): Promise<void> {
  for (let tries = 1; ; tries++) {
    const abort = new AbortController();
    let stall = setTimeout(() => abort.abort(), STALL_MS);
    try {
      return await fetchVerified(audio, nameOf(audio), {
        signal: abort.signal,
        onBytes(bytes) {
          clearTimeout(stall);
          stall = setTimeout(() => abort.abort(), STALL_MS);
          onBytes(bytes);
        },
      });
    } catch (error) {
      if (tries === TRIES) throw error;
    } finally {
      clearTimeout(stall);
    }
  }
}

function claim({ stopIds, clips }: Tour, keepMs: number): Promise<void> {
  const kept = { names: clips.map(nameOf), until: Date.now() + keepMs };
  return changeClaims((claims) => {
    const key = [...stopIds].sort().join();
    // Another order of the same stops may be the tour that is running.
    return {
      ...claims,
      [key]: { ...kept, names: [...new Set([...(claims[key]?.names ?? []), ...kept.names])] },
    };
  });
}

function changeClaims(change: (claims: Claims) => Claims): Promise<void> {
  return inTurn(async () => {
    const changed = change(JSON.parse((await readText(CLAIMS_FILE)) ?? '{}'));
    const live = Object.entries(changed).filter(([, { until }]) => until > Date.now());
    const needed = new Set(live.flatMap(([, { names }]) => names));
    await Promise.all(
      (await listFiles(FOLDER)).filter((name) => !needed.has(name)).map(removeFile),
    );
    await writeText(CLAIMS_FILE, JSON.stringify(Object.fromEntries(live)));
  });
}
