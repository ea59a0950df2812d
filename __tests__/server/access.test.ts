import { subscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';
import { afterAll, expect, test } from 'vitest';

import { STAFF_ROLES } from '@/core/accounts/roles';
import { endSession } from '@/core/api/accounts';
import type { Endpoint } from '@/core/api/endpoint';

import { ENDPOINTS, liftRateLimits, nameOf, sampleRequest, send } from './support/everyRoute';
import { makeFriends } from './support/journal';
import { liveIn, ownViews, PRIVATE } from './support/livedIn';
import { openMarket } from './support/market';

const OUTSIDE_THE_CONTRACT = [
  '/',
  '/app',
  '/app/*',
  '/console',
  '/console/*',
  '/events',
  '/openapi.json',
].map((path) => `GET ${path}`);

const mounted = new Set<string>();
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook(
    'onRoute',
    function note({ method, url }) {
      if (method !== 'HEAD' && this.hasDecorator('rateLimit'))
        mounted.add(`${String(method)} ${url}`);
    },
  );
});

liftRateLimits();
const market = await openMarket();
afterAll(() => market.stop());
const { server } = market;
const world = await liveIn(market);

const endsSession = (endpoint: Endpoint) =>
  endpoint === endSession || nameOf(endpoint) === 'DELETE /me';

test('every mounted route names an access rule, and is in the OpenAPI document', async () => {
  const declared = ENDPOINTS.map(nameOf).toSorted();
  const { paths } = (await server.app.inject('/openapi.json')).json<{
    paths: Record<string, object>;
  }>();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(documented.toSorted()).toEqual(declared);
  expect([...mounted].toSorted()).toEqual([...declared, ...OUTSIDE_THE_CONTRACT].toSorted());
});

test('only these need no token, and every staff path needs a role', () => {
  const open = ENDPOINTS.filter(({ access }) => access === 'public' || access === 'signature');
  expect(open.map(nameOf).toSorted()).toEqual([
    'GET /files/:folder/:name',
    'GET /health',
    'GET /payments/return/:id',
    'GET /tiles/:set/:z/:x/:y',
    'POST /auth/request-code',
    'POST /auth/verify',
    'POST /payments/:country/events',
  ]);
  for (const endpoint of ENDPOINTS)
    expect(Array.isArray(endpoint.access), nameOf(endpoint)).toBe(
      endpoint.path.startsWith('/staff/'),
    );
});

test.each([undefined, 'made-up'])('the token %s opens nothing', async (token) => {
  for (const endpoint of ENDPOINTS.filter(
    ({ access }) => access !== 'public' && access !== 'signature',
  )) {
    const answer = await send(server, endpoint, token, sampleRequest(endpoint, 'plain'));
    expect(answer.statusCode, nameOf(endpoint)).toBe(401);
  }
});

test.each([undefined, ...STAFF_ROLES])(
  'the role %s is admitted just where it is named',
  async (role) => {
    const caller = await server.signIn({ role });
    for (const endpoint of ENDPOINTS) {
      const { token } = endsSession(endpoint) ? await server.signIn({ role }) : caller;
      const answer = await send(server, endpoint, token, sampleRequest(endpoint, 'plain'));
      const isNamed =
        typeof endpoint.access === 'string' || endpoint.access.some((each) => each === role);
      expect(
        answer.statusCode === 403 && answer.json().code === 'wrongRole',
        nameOf(endpoint),
      ).toBe(!isNamed);
      if (endpoint.access !== 'signature')
        expect(answer.statusCode, nameOf(endpoint)).not.toBe(401);
    }
  },
);

test.each([undefined, ...STAFF_ROLES])(
  'a friend with the role %s can neither see nor change what is private',
  async (role) => {
    const { traveller, operator, privateIds, publicIds, photoKey, known } = world;
    const caller =
      role === 'operator'
        ? (await market.addTour()).owner
        : await server.signIn({ role, member: true });
    await makeFriends(caller, traveller);
    const before = await ownViews(traveller.call, operator.call, world);
    const secrets = [PRIVATE, traveller.contact ?? '', photoKey];
    // Agents and administrators do see others' requests and accounts, through their own routes.
    const reachable = ENDPOINTS.filter(
      (endpoint) =>
        !endsSession(endpoint) &&
        (endpoint.access === 'user' || (role === 'operator' && endpoint.access.includes(role))),
    );

    // Reads go first, before the caller has made records of their own under these ids.
    reachable.sort((a, b) => Number(b.method === 'GET') - Number(a.method === 'GET'));

    for (const endpoint of reachable) {
      const takesId = JSON.stringify(sampleRequest(endpoint, 'plain')).includes('"id"');
      for (const id of takesId ? [...privateIds, ...publicIds] : ['']) {
        const parts = sampleRequest(endpoint, 'plain', { ...known, id });
        if (id === privateIds[0])
          expect
            .soft(endpoint.body?.safeParse(parts.body).error, `the sample for ${nameOf(endpoint)}`)
            .toBeUndefined();
        const { statusCode, body, headers } = await send(server, endpoint, caller.token, parts);
        const label = `${nameOf(endpoint)} with ${JSON.stringify(parts)}`;
        expect.soft(statusCode, label).toBeLessThan(500);
        expect.soft(String(headers['content-type']), label).not.toContain('image');
        expect
          .soft(
            secrets.filter((secret) => body.includes(secret)),
            label,
          )
          .toEqual([]);
        if (privateIds.includes(id) && endpoint.method === 'GET')
          expect.soft(statusCode, label).toBeGreaterThanOrEqual(400);
      }
    }
    expect(await ownViews(traveller.call, operator.call, world)).toEqual(before);
  },
);
