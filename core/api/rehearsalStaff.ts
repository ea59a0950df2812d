import { z } from 'zod';

import { EDITORS } from '@/core/api/editorialStaff';
import { endpoint } from '@/core/api/endpoint';
import { byCatalogueId, listOf, position } from '@/core/api/fields';
import { CLIP_KINDS } from '@/core/catalogue/terms';
import { TOUR_MODES } from '@/core/tours/rules';

export const FINDING_KINDS = ['unreachable', 'late', 'colliding', 'silence'] as const;

const finding = z.object({
  /** Equal for the same trouble met on different approaches. */
  key: z.string(),
  kind: z.enum(FINDING_KINDS),
  /** The clip that suffers, then any that was in its way. */
  clips: z.array(z.object({ id: z.string(), title: z.string() })),
  at: position,
  approachCount: z.number(),
  /** The approach on which it was worst. An unreachable clip has none. */
  worst: z
    .object({
      fromName: z.string(),
      toName: z.string(),
      /** How late, how long kept waiting, or how long silent. Null for a clip that never played. */
      seconds: z.number().nullable(),
      geometry: z.string(),
    })
    .nullable(),
});

const part = listOf(finding).extend({
  clips: z.array(
    position.extend({
      id: z.string(),
      title: z.string(),
      kind: z.enum(CLIP_KINDS),
      radiusM: z.number(),
    }),
  ),
  /** Clips that came due on these approaches, played or not. */
  reachedClipIds: z.array(z.string()),
  approachesDone: z.number(),
  approachCount: z.number(),
  /** After the approaches: every other leg is being tried, for the clips that none of them reached. */
  search: z
    .object({ clipCount: z.number(), legsDone: z.number(), legCount: z.number() })
    .optional(),
});

export type Finding = z.infer<typeof finding>;
export type RehearsalPart = z.infer<typeof part>;

export const rehearseRegion = endpoint({
  method: 'GET',
  path: '/staff/regions/:id/rehearsal',
  summary:
    "Travel the next few approaches to a region's wineries through the tour engine, drafts included",
  access: EDITORS,
  params: byCatalogueId,
  query: z.object({
    mode: z.enum(TOUR_MODES),
    cursor: z
      .string()
      .regex(/^\d{1,9}\.[\da-f]{1,4000}$/, 'Pass the nextCursor of an earlier answer')
      .optional(),
  }),
  answer: part,
});
