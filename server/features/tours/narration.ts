import type { User } from '@/core/api/accounts';
import type { NarrationClip } from '@/core/api/tours';
import { mayHear } from '@/core/catalogue/terms';
import type { TourMode } from '@/core/tours/rules';
import type { Context } from '@/server/context';
import type { ClipRow, WineryRow } from '@/server/db/schema/catalogue';
import type { Catalogue } from '@/server/features/catalogue/snapshot';
import { signedLink } from '@/server/features/files/links';
import { assignClips, listedClips, type BareLeg } from '@/server/features/tours/legClips';

export function isAudible(catalogue: Catalogue, user: User, clip: ClipRow): boolean {
  return mayHear(user, clip, catalogue.regions.get(clip.regionId));
}

/** The legs with the clips that this user may hear. */
export function narrate(catalogue: Catalogue, user: User, mode: TourMode, legs: BareLeg[]) {
  return assignClips(listedClips(catalogue), legs, {
    mode,
    regionOf: (stopId) => catalogue.wineries.get(stopId)?.regionId,
    mayList: (clip) => isAudible(catalogue, user, clip),
  });
}

export function withAudioLink(ctx: Context, clip: ClipRow): NarrationClip {
  return { ...clip, audioUrl: signedLink(ctx, clip.audioKey) };
}

export function lockedRegionNames(catalogue: Catalogue, user: User, stops: WineryRow[]): string[] {
  return [...new Set(stops.map(({ regionId }) => catalogue.regions.get(regionId)))].flatMap(
    (region) => (region && !mayHear(user, { memberOnly: false }, region) ? [region.name] : []),
  );
}
