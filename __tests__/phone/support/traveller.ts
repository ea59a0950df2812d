import type { User } from '@/core/api/accounts';
import { beginSession } from '@/stores/session';

export const traveller: User = {
  id: '7d9f3a52-4c1b-4e8a-9b6d-2f0c5e7a1d34',
  contact: 'traveller@example.com',
  username: 'traveller',
  displayName: 'Traveller',
  homeCountry: 'NZ',
  membership: 'free',
  memberUntil: null,
  leaderboardVisible: true,
  shareJournalByDefault: false,
  timeZone: 'Pacific/Auckland',
  ageConfirmed: true,
  role: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export function signInAs(fields: Partial<User> = {}): Promise<void> {
  return beginSession('test-token', { ...traveller, ...fields });
}
