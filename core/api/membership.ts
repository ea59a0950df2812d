import { z } from 'zod';

import { userSchema } from '@/core/api/accounts';
import { endpoint } from '@/core/api/endpoint';
import { listOf } from '@/core/api/fields';
import { PRODUCT_IDS } from '@/core/membership/products';

export const productId = z.enum(PRODUCT_IDS);

export const listLocalProducts = endpoint({
  method: 'GET',
  path: '/membership/products',
  summary: 'What the local billing offers: nothing outside the demo',
  access: 'user',
  answer: listOf(z.object({ id: productId })),
});

export const purchaseLocally = endpoint({
  method: 'POST',
  path: '/membership/purchases',
  summary: 'Grant yourself a membership, in the demo only. Repeating an id grants nothing more',
  access: 'user',
  body: z.object({ id: z.uuid(), productId }),
  answer: userSchema,
});
