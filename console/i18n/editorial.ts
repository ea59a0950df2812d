export const editorial = {} as const;
