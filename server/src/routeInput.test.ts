import {cloneDeep} from 'es-toolkit';
import {set} from 'es-toolkit/compat';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {listValidRequests} from '../test/listValidRequests.js';
import {listInputPaths, malformedValue} from '../test/malformedRequests.js';
import {createRouteFixture} from '../test/routeFixture.js';
import {sendRouteRequest} from '../test/sendRouteRequest.js';
import {setUpTestServer} from '../test/testServer.js';
import {DEFAULT_MAX_BODY_BYTES} from './http/defineRoute.js';
import {routes} from './routes.js';

const SEED = 2027;
const RUNS_PER_FIELD = 20;

const server = await setUpTestServer();
const inputRoutes = routes.filter(
  ({contract}) => contract.params ?? contract.query ?? contract.body,
);
const bodyRoutes = routes.filter(({contract}) => contract.body);

it.each(inputRoutes)(
  '$contract.operationId answers no malformed field with a 500',
  async route => {
    const fixture = await createRouteFixture(server);

    for (const [index, request] of listValidRequests(
      route,
      fixture,
    ).entries()) {
      const paths = listInputPaths(route, request);
      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...paths),
          malformedValue,
          async (path, value) => {
            // A new request has new ids; a repeated upload would be answered without being read.
            const newRequest = listValidRequests(route, fixture)[index];
            const mutation = set(cloneDeep(newRequest), path, value);
            const {status} = await sendRouteRequest(server, route, mutation);
            expect(status).toBeLessThan(500);
          },
        ),
        {seed: SEED, numRuns: paths.length * RUNS_PER_FIELD, unbiased: true},
      );
    }
  },
);

describe.each(bodyRoutes)('$contract.operationId', route => {
  it.each([
    ['truncated', {rawBody: '{"id":'}],
    ['deeply nested', {rawBody: '['.repeat(100_000) + ']'.repeat(100_000)}],
    ['not JSON', {rawBody: 'a=1', headers: {'Content-Type': 'text/plain'}}],
    ['invalid gzip', {rawBody: '{}', headers: {'Content-Encoding': 'gzip'}}],
  ])('refuses a body that is %s', async (_description, request) => {
    const {token} = await server.signIn();

    const {status} = await sendRouteRequest(server, route, {...request, token});

    expect(status).toBe(400);
  });

  it('refuses a body above its size limit', async () => {
    const {token} = await server.signIn();
    const body = [
      'a'.repeat(route.contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES),
    ];

    const {status} = await sendRouteRequest(server, route, {token, body});

    expect(status).toBe(413);
  });
});
