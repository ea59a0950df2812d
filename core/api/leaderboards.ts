import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';
import { byCatalogueId, instant, listOf } from '@/core/api/fields';

export const LEADERBOARD_PERIODS = ['month', 'allTime'] as const;

const standing = z.object({
  userId: z.uuid(),
  username: z.string(),
  displayName: z.string(),
  /** Ties share a rank: 1, 1, 3. */
  rank: z.number(),
  /** Distinct wineries visited in the region. */
  wineries: z.number(),
});

const leaderboard = listOf(standing).extend({
  /** Null for a user who is hidden, or has no visit that counts. */
  own: standing.nullable(),
  travellers: z.number(),
  /** The end of the UTC month; null on the all-time board. */
  resetsAt: instant.nullable(),
});

export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];
export type Standing = z.infer<typeof standing>;
export type Leaderboard = z.infer<typeof leaderboard>;

export const getLeaderboard = endpoint({
  method: 'GET',
  path: '/regions/:id/leaderboard',
  summary: "A region's top travellers, and your own rank",
  access: 'user',
  params: byCatalogueId,
  query: z.object({ period: z.enum(LEADERBOARD_PERIODS).default('month') }),
  answer: leaderboard,
});
