import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import { byCatalogueId, catalogueId, listOf } from '@/core/api/fields';

const episode = z.object({
  id: z.string(),
  regionId: z.string().nullable(),
  regionName: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  durationS: z.number(),
  memberOnly: z.boolean(),
  /** It needs a membership that this user lacks. */
  locked: z.boolean(),
});

export type Episode = z.infer<typeof episode>;

export const listEpisodes = endpoint({
  method: 'GET',
  path: '/podcasts',
  summary: 'Episodes by region, then by title',
  access: 'user',
  query: z.object({ regionId: catalogueId.optional() }),
  answer: listOf(episode),
});

export const getEpisode = endpoint({
  method: 'GET',
  path: '/podcasts/:id',
  summary: 'An episode with a signed link to its audio. Refused when it is locked',
  access: 'user',
  params: byCatalogueId,
  answer: episode.extend({ audioUrl: z.string(), transcript: z.string() }),
});
