import { z } from 'zod';

import { endpoint } from '@/core/api/endpoint';

export const getSignedFile = endpoint({
  method: 'GET',
  path: '/files/:folder/:name',
  summary: 'A stored file behind a signed link; serves ranges',
  access: 'signature',
  params: z.object({ folder: z.string().max(40), name: z.string().max(100) }),
  query: z.object({ expires: z.coerce.number<number>().int(), signature: z.string().max(100) }),
  answer: 'file',
});
