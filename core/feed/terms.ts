export const POST_TYPES = ['checkIn', 'badge', 'journal'] as const;

export type PostType = (typeof POST_TYPES)[number];
