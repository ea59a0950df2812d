const silent = () => {};

export const haptic = { select: silent, success: silent, failure: silent };
