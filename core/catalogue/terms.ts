export const CLIP_KINDS = ['roadside', 'arrival', 'regional'] as const;
export const CLIP_TOPICS = ['history', 'geology', 'family', 'reasonToStop'] as const;
export const PUBLICATION_STATES = ['draft', 'published', 'archived'] as const;
export const DEFAULT_CHECK_IN_RADIUS_M = 150;

export type ClipKind = (typeof CLIP_KINDS)[number];
export type PublicationState = (typeof PUBLICATION_STATES)[number];

/** An exclusive region locks all its narration and podcasts, not only the member-only ones. */
export function mayHear(
  listener: { membership: 'free' | 'member' },
  audio: { memberOnly: boolean },
  region: { exclusive: boolean } | undefined,
): boolean {
  return listener.membership === 'member' || !(audio.memberOnly || region?.exclusive);
}
