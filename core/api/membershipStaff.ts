import { z } from 'zod';

import { contact } from '@/core/api/accounts';
import { endpoint } from '@/core/api/endpoint';
import { byUuid, done, instant, listOf, pageQuery } from '@/core/api/fields';
import { productId } from '@/core/api/membership';

const grant = z.object({
  id: z.uuid(),
  contact: z.string(),
  displayName: z.string(),
  expiresAt: instant,
});

export type Grant = z.infer<typeof grant>;

export const listGrants = endpoint({
  method: 'GET',
  path: '/staff/memberships',
  summary: 'Granted memberships that have not ended, latest end first',
  access: ['administrator'],
  query: pageQuery,
  answer: listOf(grant),
});

export const grantMembership = endpoint({
  method: 'POST',
  path: '/staff/memberships',
  summary: 'Add a term to the membership of an existing account. Repeating an id adds no more',
  access: ['administrator'],
  body: z.object({ id: z.uuid(), contact, productId }),
  answer: done,
});

export const revokeGrant = endpoint({
  method: 'DELETE',
  path: '/staff/memberships/:id',
  summary: 'Take a grant back',
  access: ['administrator'],
  params: byUuid,
  answer: done,
});
