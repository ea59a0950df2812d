/** The phone app's URL scheme, through which the card page leads back into it. */
export const APP_SCHEME = 'winetourguide';

export const bookingPath = (id: string) => `/bookings/${id}` as const;
