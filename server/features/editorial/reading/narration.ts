import { readFile, stat } from 'node:fs/promises';
import { resolve, sep } from 'node:path';

import { z } from 'zod';

import { MAX_AUDIO_BYTES } from '@/core/api/editorialStaff';
import { countryCode, latitude, longitude } from '@/core/api/fields';
import { MEGABYTE } from '@/core/bytes';
import { clipForm, episodeForm } from '@/core/catalogue/forms';
import type { AudioFacts } from '@/server/db/schema/editorial';
import { measureAudio } from '@/server/features/editorial/audio';
import { slugOf } from '@/server/features/editorial/ids';
import { describeIssues } from '@/server/features/editorial/planning/plan';
import { readJson, readText, unusable } from '@/server/features/editorial/reading/sheet';

const { shape } = clipForm;
const recording = z.object({
  key: z.string().regex(/^[\w-]{1,50}$/, 'Use up to 50 letters, digits and hyphens'),
  title: shape.title,
  transcript: shape.transcript.default(''),
  memberOnly: z.boolean().default(false),
  audio: z.string().min(1).max(300),
});
const listOf = <Item extends z.ZodType<{ key: string }>>(item: Item) =>
  z
    .array(item)
    .max(5000)
    .refine(
      (all) => new Set(all.map(({ key }) => slugOf(key))).size === all.length,
      'A key repeats',
    )
    .default([]);

const narrationFile = z.object({
  country: countryCode,
  region: z.string().min(1).max(120),
  clips: listOf(
    recording.extend({
      winery: z.string().max(160).nullish(),
      kind: shape.kind,
      topic: shape.topic,
      lat: latitude,
      lng: longitude,
      radiusM: shape.triggerRadiusM.default(null),
      narratorName: shape.narratorName,
      narratorRole: shape.narratorRole,
    }),
  ),
  podcasts: listOf(recording.extend({ description: episodeForm.shape.description.default('') })),
});

export type Narration = Awaited<ReturnType<typeof readNarration>>;

/** Reads one file of a `narration/` folder, and measures the audio that it names. */
export async function readNarration(bytes: Buffer, folder: string) {
  const { data, error } = narrationFile.safeParse(readJson(readText(bytes)));
  if (error) throw unusable(describeIssues(error));
  const audioPaths = new Map<string, string>();

  async function measured<Item extends { audio: string }>(items: Item[]) {
    const results: (Omit<Item, 'audio'> & { audio: AudioFacts })[] = [];
    for (const item of items) {
      const path = resolve(folder, item.audio);
      const isInside = path.startsWith(resolve(folder) + sep);
      const file = isInside ? await stat(path).catch(() => undefined) : undefined;
      if (!file?.isFile()) throw unusable(`${item.audio} is not a file in the narration folder.`);
      if (file.size > MAX_AUDIO_BYTES) {
        throw unusable(`${item.audio} is larger than ${MAX_AUDIO_BYTES / MEGABYTE} MB.`);
      }
      const audio = await measureAudio(await readFile(path), item.audio);
      audioPaths.set(audio.audioKey, path);
      results.push({ ...item, audio });
    }
    return results;
  }
  const clips = await measured(data.clips);
  return { ...data, clips, podcasts: await measured(data.podcasts), audioPaths };
}
