import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { latitude, longitude } from '@/core/api/fields';
import { playFixes } from '@/core/engine/dryRun';
import type { Clip, Fix } from '@/core/engine/types';
import { Refusal } from '@/core/refusal';
import type { TourMode } from '@/core/tours/rules';
import { readGpx } from '@/server/cli/gpx';

type ReplayOptions = { clips: string; mode: TourMode; json?: boolean };

type ReplayResult = {
  plays: { clipId: string; startS: number; endS: number }[];
  missed: string[];
};

const clipList = z.array(
  z.object({
    id: z.string().min(1),
    durationS: z.number().positive(),
    triggerLat: latitude,
    triggerLng: longitude,
    triggerRadiusM: z.number().positive().nullable().default(null),
  }),
);

export async function runReplay(trace: string, options: ReplayOptions): Promise<void> {
  const fixes = readGpx(await readText(trace), trace);
  const clips = readClips(await readText(options.clips), options.clips);
  const result = replay(fixes, clips, options.mode);
  console.log(options.json ? JSON.stringify(result) : describe(result, fixes.length, clips.length));
}

export function replay(fixes: Fix[], clips: Clip[], mode: TourMode): ReplayResult {
  const run = playFixes({ mode, roads: 'full', stops: [], legs: [], clips }, fixes);
  return {
    plays: run.plays.map(({ clipId, startS, endS }) => ({ clipId, startS, endS })),
    missed: run.state.missed,
  };
}

/** With no route there is no gate to time a story to, so every clip plays by its radius. */
export function readClips(json: string, name: string): Clip[] {
  const refuse = (problem: string) => new Refusal(400, 'badClips', `${name} ${problem}`);
  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch (error) {
    throw refuse(`is not JSON. ${(error as SyntaxError).message}`);
  }
  const { data, error } = clipList.safeParse(content);
  if (!data) throw refuse(`must be a list of narration clips.\n${z.prettifyError(error)}`);
  const ids = new Set<string>();
  for (const { id } of data) {
    if (ids.has(id)) throw refuse(`has two clips with the id "${id}".`);
    ids.add(id);
  }
  // Spread last: V8 gives each object a shape of its own otherwise, and the engine then reads slowly.
  return data.map((clip) => ({ kind: 'roadside', wineryId: null, ...clip }));
}

async function readText(path: string): Promise<string> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new Refusal(400, 'unreadable', `Cannot read ${path}. ${error.message}`);
  });
  // Unlike `toString`, this drops a byte order mark.
  return new TextDecoder().decode(bytes);
}

function describe({ plays, missed }: ReplayResult, fixCount: number, clipCount: number): string {
  const clock = (seconds: number) => new Date(seconds * 1000).toISOString().slice(11, 19);
  const unreached = clipCount - plays.length - missed.length;
  return [
    ...plays.map(({ clipId, startS, endS }) => `${clock(startS)}–${clock(endS)}  ${clipId}`),
    ...missed.map((clipId) => `${'missed'.padEnd(17)}  ${clipId}`),
    `${fixCount} fixes: ${plays.length} played, ${missed.length} missed, ${unreached} never reached.`,
  ].join('\n');
}
