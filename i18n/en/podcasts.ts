export const podcasts = {} as const;
