import { extname, join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { found } from '@/core/refusal';
import { DIST_DIR } from '@/server/paths';

const HASHED_FILE = /[.-][\w-]{8,}\.\w+$/;
const hidden = { schema: { hide: true }, config: { rateLimit: false } } as const;

/** Serves the phone app's web build and the staff console, each a single-page app. */
export async function serveWebClients(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: DIST_DIR, serve: false, preCompressed: true });
  app.get('/', hidden, (_, reply) => reply.redirect('/app/'));

  for (const client of ['app', 'console']) {
    const root = join(DIST_DIR, client);
    app.get(`/${client}`, hidden, (_, reply) => reply.redirect(`/${client}/`));
    app.get<{ Params: { '*': string } }>(`/${client}/*`, hidden, ({ params }, reply) => {
      const file = extname(params['*']) ? params['*'] : 'index.html';
      const lasting = /(^|\/)(_expo|assets)\//.test(file) && HASHED_FILE.test(file);
      return reply.sendFile(file, root, lasting ? { immutable: true, maxAge: '1y' } : {});
    });
  }
  app.setNotFoundHandler(() => found(undefined, 'Route'));
}
