import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { User } from '@/core/api/accounts';
import type { Access } from '@/core/api/endpoint';
import { refusalAnswer } from '@/core/api/fields';
import { MEGABYTE } from '@/core/bytes';
import { Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';
import { bearerToken, userForToken } from '@/server/features/accounts/sessions';
import type { Route, Upload } from '@/server/http/route';

export function mountRoute(app: FastifyInstance, ctx: Context, { endpoint, handle }: Route): void {
  const { method, path, summary, access, params, query, body, answer, uploadMaxBytes } = endpoint;
  const isOpen = access === 'public' || access === 'signature';
  app.route({
    method,
    url: path,
    schema: {
      summary,
      description: `Access: ${String(access)}`,
      security: isOpen ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(uploadMaxBytes && { consumes: ['multipart/form-data'] }),
      response: { ...(answer !== 'file' && { 200: answer }), '4xx': refusalAnswer },
    },
    async onRequest(request) {
      if (!isOpen) request.setDecorator('user', await userForToken(ctx, bearerToken(request)));
    },
    // After the rate limit has counted the call, and before strangers can make the server read a body.
    async preParsing(request) {
      if (!isOpen) admit(access, request.getDecorator('user'));
    },
    handler: async (request, reply) =>
      handle(ctx, {
        params: request.params,
        query: request.query,
        body: request.body,
        upload: uploadMaxBytes && (await readUpload(request, uploadMaxBytes)),
        user: request.getDecorator('user'),
        request,
        reply,
      }),
  });
}

function admit(access: Exclude<Access, 'public' | 'signature'>, user: User | undefined): void {
  if (!user) throw new Refusal(401, 'signedOut', 'Sign in to continue');
  if (access !== 'user' && !(user.role && access.includes(user.role))) {
    throw new Refusal(403, 'wrongRole', `This needs the ${access.join(' or ')} role`);
  }
}

async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const tooLarge = new Refusal(
    413,
    'tooLarge',
    `The file is larger than ${maxBytes / MEGABYTE} MB`,
  );
  const noFile = new Refusal(400, 'noFile', 'Send one file as multipart/form-data');
  if (Number(request.headers['content-length']) > maxBytes + MEGABYTE) throw tooLarge;
  const file = await request
    .file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } })
    .catch(() => undefined);
  if (!file) throw noFile;
  const bytes = await file.toBuffer().catch(() => {
    throw file.file.truncated ? tooLarge : noFile;
  });
  return { fileName: file.filename, bytes };
}
