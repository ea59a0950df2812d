import type { Finding } from '@/core/api/rehearsalStaff';
import { playFixes, type DryRun } from '@/core/engine/dryRun';
import { simulateTrip } from '@/core/engine/simulator';
import type { Clip, Course, Fix, Leg, Stop } from '@/core/engine/types';
import { metresBetween } from '@/core/geo/distance';
import { encodePath } from '@/core/geo/path';
import { SECOND_MS } from '@/core/time/zones';
import { triggerOf, triggerRadiusOf } from '@/core/tours/clipPlace';
import type { TourMode } from '@/core/tours/rules';

const LONG_SILENCE_S: Record<TourMode, number> = { drive: 6 * 60, bike: 15 * 60 };
const TOLERABLE_WAIT_S = 20;
/** Leaving the last stop and hearing the next announced take about this long. */
const SETTING_OFF_S = 20;
/** Silences whose middles share a square of this many degrees count as one. */
const SILENCE_GRID = 0.04;

type TitledClip = Clip & { title: string };
type Approach = Pick<Course, 'mode' | 'roads'> & {
  from: Stop;
  to: Stop;
  leg: Leg;
  clips: TitledClip[];
};
type Trip = Approach & { fixes: Fix[]; run: DryRun; gateS: number };
type Trouble = Pick<Finding, 'kind' | 'at'> & {
  clips: TitledClip[];
  seconds: number | null;
  stretch?: Fix[];
};

/** Travels one leg through the engine, and says what went wrong on it. */
export function rehearse(approach: Approach): { findings: Finding[]; reachedClipIds: string[] } {
  const { from, to, leg } = approach;
  const fixes = simulateTrip([leg], { stayS: 10 });
  const run = playFixes({ ...approach, stops: [from, to], legs: [leg] }, fixes);
  const gateS = (fixes.find(({ speedMps }) => speedMps === 0)?.at ?? 0) / SECOND_MS;
  const trip = { ...approach, fixes, run, gateS };
  const troubles = [
    ...approach.clips.flatMap((clip) => troubleWith(trip, clip) ?? []),
    ...silences(trip),
  ];
  return {
    reachedClipIds: [...run.plays.map(({ clipId }) => clipId), ...run.state.missed],
    findings: troubles.map(({ kind, at, clips, seconds, stretch }) => {
      const square = [at.lat, at.lng].map((degrees) => Math.floor(degrees / SILENCE_GRID));
      return {
        key: [kind, ...(stretch ? square : clips.map(({ id }) => id).sort())].join(' '),
        kind,
        at: { lat: at.lat, lng: at.lng },
        clips: clips.map(({ id, title }) => ({ id, title })),
        approachCount: 1,
        worst: {
          fromName: from.name,
          toName: to.name,
          seconds: seconds && Math.ceil(seconds),
          geometry: stretch ? encodePath(stretch) : leg.geometry,
        },
      };
    }),
  };
}

function troubleWith(trip: Trip, clip: TitledClip): Trouble | undefined {
  const { run, fixes, gateS, mode } = trip;
  const play = run.plays.find(({ clipId }) => clipId === clip.id);
  if (clip.kind === 'regional' || !(play || run.state.missed.includes(clip.id))) return undefined;
  const at = triggerOf(clip);

  if (clip.wineryId === trip.to.id && clip.kind === 'arrival') {
    // Between next-door neighbours no story could end in time, and no edit would help.
    const couldFit = gateS >= clip.durationS + SETTING_OFF_S;
    if (!couldFit || (play && play.endS <= gateS)) return undefined;
    return { kind: 'late', at, clips: [clip], seconds: play ? play.endS - gateS : null };
  }

  const inside = fixes.find((fix) => metresBetween(fix, at) <= triggerRadiusOf(clip, mode));
  const dueS = inside ? inside.at / SECOND_MS : (play?.startS ?? 0);
  if (play && play.startS - dueS <= TOLERABLE_WAIT_S) return undefined;
  const ahead = run.plays.find(
    (other) => other !== play && other.endS > dueS && other.startS < (play?.startS ?? Infinity),
  );
  const inTheWay = trip.clips.filter(({ id }) => id === ahead?.clipId);
  const seconds = play ? play.startS - dueS : null;
  return { kind: ahead ? 'colliding' : 'late', at, clips: [clip, ...inTheWay], seconds };
}

function silences({ run: { plays }, fixes, gateS, mode }: Trip): Trouble[] {
  const ends = [...plays.map(({ startS }) => Math.min(startS, gateS)), gateS];
  return ends.flatMap((untilS, index) => {
    const fromS = plays[index - 1]?.endS ?? 0;
    if (untilS - fromS < LONG_SILENCE_S[mode]) return [];
    const stretch = fixes.filter(({ at }) => at >= fromS * SECOND_MS && at <= untilS * SECOND_MS);
    const at = stretch[Math.floor(stretch.length / 2)];
    return at ? [{ kind: 'silence', at, clips: [], seconds: untilS - fromS, stretch }] : [];
  });
}
