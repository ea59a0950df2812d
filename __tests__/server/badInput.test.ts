import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';

import type { Endpoint } from '@/core/api/endpoint';
import { refusalAnswer } from '@/core/api/fields';
import { uploadPhoto } from '@/core/api/journal';
import { uploadListingPhoto } from '@/core/api/marketplaceStaff';
import { MAX_BODY_BYTES } from '@/server/http/inputLimits';

import { ENDPOINTS, liftRateLimits, nameOf, sampleRequest, send } from './support/everyRoute';
import { plainPicture } from './support/journal';
import { liveIn } from './support/livedIn';
import { openMarket } from './support/market';

const DEPTH = 100_000;
const BAD_BODIES = {
  'cut short': '{"id":',
  'a list': '[1]',
  null: 'null',
  'deep lists': '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  'deep objects': `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
  oversized: JSON.stringify({ note: 'x'.repeat(MAX_BODY_BYTES) }),
  'a NUL': '{"note":"\\u0000"}',
  'a prototype': '{"__proto__":{"role":"administrator"}}',
};

liftRateLimits();
const market = await openMarket();
afterAll(() => market.stop());
const { server } = market;
const world = await liveIn(market);

/** The owner of the world's records where there is one, so that requests reach past the first lookup. */
async function tokenFor(endpoint: Endpoint): Promise<string> {
  if (['POST /auth/sign-out', 'DELETE /me'].includes(nameOf(endpoint)))
    return (await server.signIn()).token;
  if (typeof endpoint.access === 'string') return world.traveller.token;
  return (endpoint.access.includes('operator') ? world.operator : market.administrator).token;
}

function expectRefusal(answer: LightMyRequestResponse, label: string) {
  expect
    .soft(Math.floor(answer.statusCode / 100), `${label}: ${answer.body.slice(0, 200)}`)
    .toBe(4);
  expect.soft(refusalAnswer.safeParse(answer.json()).data?.message, label).toBeTruthy();
}

function asUpload(bytes: Uint8Array, name: string): InjectOptions {
  const payload = new FormData();
  payload.append('file', new Blob([new Uint8Array(bytes)]), name);
  return { payload };
}

describe.each(ENDPOINTS.map((endpoint) => [nameOf(endpoint), endpoint] as const))(
  '%s',
  (_, endpoint) => {
    test('refuses malformed input, and survives nonsense that fits its schemas', async () => {
      const token = await tokenFor(endpoint);
      const plain = sampleRequest(endpoint, 'plain', world.known);

      for (const [label, payload] of Object.entries(
        endpoint.body || endpoint.uploadMaxBytes ? BAD_BODIES : {},
      )) {
        const raw = { payload, headers: { 'content-type': 'application/json' } };
        expectRefusal(await send(server, endpoint, token, plain, raw), label);
      }
      for (const part of ['params', 'query'] as const) {
        for (const field of Object.keys(endpoint[part]?.shape ?? {})) {
          for (const value of ['\0', 'x'.repeat(10_000)]) {
            const parts = { ...plain, [part]: { ...plain[part], [field]: value } };
            expectRefusal(
              await send(server, endpoint, token, parts),
              `${field} of ${value.length} characters`,
            );
          }
        }
      }
      if (endpoint.uploadMaxBytes) {
        const multipart = { 'content-type': 'multipart/form-data; boundary=b' };
        const tooLong = { ...multipart, 'content-length': String(endpoint.uploadMaxBytes * 2) };
        expectRefusal(
          await send(server, endpoint, token, plain, {
            payload: '--b\r\nbroken',
            headers: multipart,
          }),
          'broken form',
        );
        expectRefusal(
          await send(server, endpoint, token, plain, { payload: '--b', headers: tooLong }),
          'oversized file',
        );
        for (const bytes of [Buffer.alloc(0), Buffer.alloc(5000, 0xfe)])
          expectRefusal(
            await send(server, endpoint, token, plain, asUpload(bytes, 'noise.bin')),
            `${bytes.length} bytes of noise`,
          );
      }

      const ids = endpoint.params?.shape.id ? [...world.privateIds, ...world.publicIds] : [];
      for (const flavour of ['plain', 'least', 'most'] as const) {
        for (const known of [{}, world.known, ...ids.map((id) => ({ ...world.known, id }))]) {
          const parts = sampleRequest(endpoint, flavour, known);
          // Deleting would leave nothing for the routes after this one to find.
          const caller =
            endpoint.method === 'DELETE' && endpoint.access === 'user'
              ? (await server.signIn()).token
              : token;
          const answer = await send(server, endpoint, caller, parts);
          if (answer.statusCode >= 400) expectRefusal(answer, JSON.stringify(parts));
        }
      }
    });
  },
);

test('a small file that decodes to a huge picture is refused', async () => {
  const picture = await plainPicture(9000, 9000).png().toBuffer();
  const listingId = world.publicIds[1] ?? '';
  for (const endpoint of [uploadPhoto, uploadListingPhoto]) {
    const answer = await send(
      server,
      endpoint,
      await tokenFor(endpoint),
      { params: { id: listingId } },
      asUpload(picture, 'huge.png'),
    );
    expect(answer.json()).toMatchObject({ message: expect.stringContaining('megapixels') });
  }
});

test('the jobs cope with all that was accepted', async () => {
  await expect(server.runJobs()).resolves.toBeUndefined();
});
