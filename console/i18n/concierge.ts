export const concierge = {} as const;
