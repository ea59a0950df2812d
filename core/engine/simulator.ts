import { lineOf, positionAt } from '@/core/engine/line';
import type { Fix, Leg } from '@/core/engine/types';
import { moveBy } from '@/core/geo/distance';
import { SECOND_MS } from '@/core/time/zones';

const CLEAR_SKY_ACCURACY_M = 5;
/** A phone's speedometer is far steadier than its position. */
const SPEED_NOISE_MPS = 0.3;

type TripOptions = {
  startAt?: number;
  /** Without it, each leg is travelled at the router's average for it. */
  speedMps?: number;
  intervalS?: number;
  /** How long to stand at each stop. */
  stayS?: number;
  /** The standard deviation of each fix's error. */
  noiseM?: number;
  seed?: number;
};

type Road = Pick<Leg, 'geometry' | 'durationS'>;

export function averageSpeed(leg: Road): number {
  return Math.max(1, lineOf(leg).lengthM / Math.max(1, leg.durationS));
}

/** What a perfect receiver reports `alongM` into a leg. At its end the traveller stands still. */
export function fixAlong(leg: Road, alongM: number, speedMps: number, at: number): Fix | undefined {
  const line = lineOf(leg);
  const position = positionAt(line, alongM);
  const accuracyM = CLEAR_SKY_ACCURACY_M;
  return position && { ...position, at, accuracyM, speedMps: alongM < line.lengthM ? speedMps : 0 };
}

/** The fixes of a traveller who follows the legs and stands a while at the end of each. */
export function simulateTrip(legs: readonly Road[], options: TripOptions = {}): Fix[] {
  const { startAt = 0, intervalS = 2, stayS = 60, noiseM = 0, seed = 1 } = options;
  const gaussian = seededGaussian(seed);
  const fixes: Fix[] = [];
  for (const leg of legs) {
    const speedMps = options.speedMps ?? averageSpeed(leg);
    const seconds = lineOf(leg).lengthM / speedMps + stayS;
    for (let elapsedS = 0; elapsedS < seconds + intervalS; elapsedS += intervalS) {
      const at = startAt + fixes.length * intervalS * SECOND_MS;
      const fix = fixAlong(leg, elapsedS * speedMps, speedMps, at);
      if (!fix) break;
      fixes.push(noiseM ? blur(fix, noiseM, gaussian) : fix);
    }
  }
  return fixes;
}

function blur(fix: Fix, noiseM: number, gaussian: () => number): Fix {
  return {
    ...moveBy(fix, gaussian() * noiseM, gaussian() * noiseM),
    at: fix.at,
    accuracyM: noiseM * 1.5,
    speedMps: Math.abs((fix.speedMps ?? 0) + gaussian() * SPEED_NOISE_MPS),
  };
}

/** Park and Miller's generator through Box and Muller's transform: the same noise on every run. */
function seededGaussian(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let value = (Math.abs(seed) % (modulus - 1)) + 1;
  const uniform = () => (value = (value * 48_271) % modulus) / modulus;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}
