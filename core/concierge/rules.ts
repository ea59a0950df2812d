export const REQUEST_STATUSES = [
  'submitted',
  'inProgress',
  'confirmed',
  'declined',
  'cancelled',
] as const;
export const TIME_WINDOWS = ['morning', 'midday', 'afternoon', 'anyTime'] as const;
export const SENDER_ROLES = ['user', 'agent'] as const;

export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type SenderRole = (typeof SENDER_ROLES)[number];

export const MAX_TASTING_PARTY = 20;
export const MAX_OPEN_REQUESTS = 25;
export const MAX_THREAD_MESSAGES = 200;

/** While a request is open an agent can confirm or decline it, and its traveller can cancel it. */
export const OPEN_STATUSES: readonly RequestStatus[] = ['submitted', 'inProgress'];

export function isOpenRequest({ status }: { status: RequestStatus }): boolean {
  return OPEN_STATUSES.includes(status);
}
