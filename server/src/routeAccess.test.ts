import {describe, expect, it} from 'vitest';
import {dumpTables} from '../test/accountDataFactories.js';
import {listValidRequests} from '../test/listValidRequests.js';
import {createRouteFixture, PRIVATE_TEXTS} from '../test/routeFixture.js';
import {sendRouteRequest} from '../test/sendRouteRequest.js';
import {setUpTestServer} from '../test/testServer.js';
import {routes} from './routes.js';

const server = await setUpTestServer();
const privateRoutes = routes.filter(route => !route.isPublic);

async function sendValidRequests(route, fixture) {
  const responses = [];
  for (const request of listValidRequests(route, fixture)) {
    const response = await sendRouteRequest(server, route, request);
    responses.push({
      operationId: route.contract.operationId,
      request,
      ...response,
    });
  }
  return responses;
}

/** Each route gets a new user, because some routes revoke the token. */
async function sendAllAsOtherUsers(fixture) {
  const responses = [];
  for (const route of privateRoutes) {
    const {token} = await server.signIn();
    responses.push(...(await sendValidRequests(route, {...fixture, token})));
  }
  return responses;
}

async function listUserRows({userId}) {
  return Object.values(await dumpTables(server.database))
    .flat()
    .filter(row => row.includes(userId));
}

it('needs no token for the health check and sign-in only', () => {
  const publicRoutes = routes.filter(route => route.isPublic);

  expect(publicRoutes.map(({contract}) => contract.path)).toEqual([
    '/health',
    '/auth/code',
    '/auth/verify',
  ]);
});

describe.each(privateRoutes)('$contract.operationId', route => {
  it.each([
    ['a missing', undefined],
    ['an unknown', 'unknown-token'],
  ])('refuses %s token', async (_description, token) => {
    await server.signIn();

    expect((await sendRouteRequest(server, route, {token})).status).toBe(401);
  });

  it('answers each request in listValidRequests with exactly its declared fields', async () => {
    const schema = route.contract.response;

    const responses = await sendValidRequests(
      route,
      await createRouteFixture(server),
    );

    for (const {status, text} of responses) {
      const body = text && JSON.parse(text);
      expect(status, `the response was ${text}`).toBe(schema ? 200 : 204);
      expect(body).toEqual(schema ? schema.parse(body) : '');
    }
  });
});

describe("requests with another user's ids", () => {
  it("change none of that user's rows", async () => {
    const fixture = await createRouteFixture(server);
    const expectedRows = await listUserRows(fixture);

    await sendAllAsOtherUsers(fixture);

    expect(await listUserRows(fixture)).toEqual(expectedRows);
  });

  it("return none of that user's data", async () => {
    const fixture = await createRouteFixture(server);
    const privateTexts = [
      ...Object.values(PRIVATE_TEXTS),
      fixture.userId,
      fixture.matchId,
    ];

    const responses = await sendAllAsOtherUsers(fixture);

    expect(
      responses.filter(({text}) =>
        privateTexts.some(privateText => text.includes(privateText)),
      ),
    ).toEqual([]);
  });

  it("get a 404 for that user's match", async () => {
    const fixture = await createRouteFixture(server);

    const responses = await sendAllAsOtherUsers(fixture);

    const statuses = responses
      .filter(({request}) => JSON.stringify(request).includes(fixture.matchId))
      .map(({status}) => status);
    expect(new Set(statuses)).toEqual(new Set([404]));
  });
});
