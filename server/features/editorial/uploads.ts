import { parse } from 'node:path';

import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { clipFileForm } from '@/core/api/editorialStaff';
import { boxOfOutline, centreOf } from '@/core/maps/box';
import { found } from '@/core/refusal';
import type { Context } from '@/server/context';
import { audioFiles, type AudioFacts } from '@/server/db/schema/editorial';
import { measureAudio } from '@/server/features/editorial/audio';
import { slugOf } from '@/server/features/editorial/ids';
import { matchingRecords } from '@/server/features/editorial/lists';
import { nameKey, nameKeys } from '@/server/features/editorial/planning/names';
import { recordIn, saveRecord, withNewId } from '@/server/features/editorial/records';
import { keepFiles } from '@/server/features/files/sweep';
import type { Upload } from '@/server/http/route';

const MAX_TITLE_LENGTH = 100;

export async function storeAudio(ctx: Context, { bytes, fileName }: Upload): Promise<AudioFacts> {
  const facts = await measureAudio(bytes, fileName);
  await keepFiles(ctx.db, [facts.audioKey]);
  await ctx.media.put(facts.audioKey, bytes);
  await ctx.db.insert(audioFiles).values(facts).onConflictDoNothing();
  return facts;
}

export async function uploadedAudio(ctx: Context, audioKey: string): Promise<AudioFacts> {
  await keepFiles(ctx.db, [audioKey]);
  const [facts] = await ctx.db.select().from(audioFiles).where(eq(audioFiles.audioKey, audioKey));
  return found(facts, 'Uploaded audio');
}

function titleFrom(fileName: string): string {
  const words = parse(fileName)
    .name.replace(/[\s_-]+/g, ' ')
    .slice(0, MAX_TITLE_LENGTH)
    .trim();
  return words.replace(/^./u, (first) => first.toUpperCase()) || 'Untitled';
}

/**
 * One file of a bulk upload. Named after a clip, it replaces that clip's audio. Otherwise it starts
 * a draft: at the winery that it is named after, or in the middle of the region.
 */
export async function takeClipFile(
  ctx: Context,
  editorId: string,
  { regionId, ...narrator }: z.infer<typeof clipFileForm>,
  upload: Upload,
) {
  const audio = await storeAudio(ctx, upload);
  const title = titleFrom(upload.fileName);
  const { record, outcome } = await saveRecord(ctx, editorId, 'clips', (catalogue) => {
    const clip = matchingRecords(catalogue, 'clips', { regionId }).find(
      (each) =>
        each.status !== 'archived' &&
        (each.id === slugOf(regionId, title) || nameKey(each.title) === nameKey(title)),
    );
    if (clip) return { ...clip, ...audio };
    const winery = matchingRecords(catalogue, 'wineries', { regionId }).find(
      ({ name }) => nameKeys(name).distinctive === nameKeys(title).distinctive,
    );
    const at = winery ?? centreOf(boxOfOutline(recordIn(catalogue, 'regions', regionId).bounds));
    return withNewId(catalogue, 'clips', {
      ...audio,
      ...narrator,
      regionId,
      title,
      status: 'draft',
      transcript: '',
      memberOnly: false,
      wineryId: winery?.id ?? null,
      kind: winery ? 'arrival' : 'roadside',
      topic: winery ? 'reasonToStop' : 'history',
      triggerLat: at.lat,
      triggerLng: at.lng,
      triggerRadiusM: null,
    });
  });
  return { ...record, outcome };
}
