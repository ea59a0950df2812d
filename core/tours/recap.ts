import type { Tour, TourPlan } from '@/core/api/tours';
import type { Leg, Stay, TourState } from '@/core/engine/types';

/** What a summary shows. The phone that ran the tour knows more of it than the server. */
export type Recap = {
  plan: TourPlan;
  status: Tour['status'];
  isPreview: boolean;
  startedAt: string | number | null;
  legs: readonly Leg[];
  /** Unknown to the server, which hears only how many legs were done. */
  stops?: { reachedIds: string[]; skippedIds: string[] };
  heardIds: string[];
  stays: readonly Stay[];
};

export function recapOfState(
  plan: TourPlan,
  { status, isPreview, startedAt, legs, legIndex, skippedStopIds, plays, stays }: TourState,
): Recap {
  const reachedIds = [...new Set(legs.slice(0, legIndex).map(({ toId }) => toId))];
  return {
    plan,
    status,
    isPreview,
    startedAt,
    legs,
    stops: { reachedIds, skippedIds: skippedStopIds },
    heardIds: plays.map(({ clipId }) => clipId),
    stays: isPreview ? [] : stays,
  };
}

export function recapOfRecord(
  plan: TourPlan,
  { status, startedAt, plays }: Tour & { plays: { clipId: string }[] },
): Recap {
  return {
    plan,
    status,
    isPreview: false,
    startedAt,
    legs: plan.legs,
    heardIds: plays.map(({ clipId }) => clipId),
    stays: [],
  };
}
