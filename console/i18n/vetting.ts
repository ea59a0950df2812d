export const vetting = {} as const;
