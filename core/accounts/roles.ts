export const STAFF_ROLES = ['agent', 'operator', 'editor', 'administrator'] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];
