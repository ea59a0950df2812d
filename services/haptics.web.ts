const silent = () => {};

export const haptic = { select: silent, tap: silent, success: silent, failure: silent };
