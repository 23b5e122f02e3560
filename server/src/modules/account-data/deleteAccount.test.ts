import {describe, expect, it} from 'vitest';
import {
  ACTIVE_USER,
  createActiveUser,
  dumpTables,
  listUserTableNames,
  RATED_TITLE_ID,
} from '../../../test/accountDataFactories.js';
import {startMatch, submitAnswer} from '../../../test/matchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {users} from '../../db/schema/accounts.js';
import {titleRatingAggregates} from '../../db/schema/library.js';
import {hashText} from '../auth/hashText.js';

const server = await setUpTestServer();
const {database} = server;
const {email, displayName} = ACTIVE_USER;

async function findTablesContaining(...texts: string[]) {
  return Object.entries(await dumpTables(database))
    .filter(([, rows]) => texts.some(text => rows.join().includes(text)))
    .map(([tableName]) => tableName)
    .sort();
}

describe('createActiveUser', () => {
  it('fills every table that has a user_id, so that the deletion tests cover it', async () => {
    const {userId} = await createActiveUser(server);

    expect(await findTablesContaining(userId)).toEqual(
      [...(await listUserTableNames(database)), 'users'].sort(),
    );
  });
});

describe('DELETE /account', () => {
  it('leaves the user id in no table except users', async () => {
    const {api, userId} = await createActiveUser(server);

    await api.delete('/account').expect(204);

    expect(await findTablesContaining(userId)).toEqual(['users']);
  });

  it('leaves the email, its hash and the name in no table', async () => {
    const {api} = await createActiveUser(server);

    await api.delete('/account').expect(204);

    expect(
      await findTablesContaining(email, hashText(email), displayName),
    ).toEqual([]);
  });

  it('erases every personal field of the users row', async () => {
    const {api, userId} = await server.signIn({
      locale: 'es',
      theme: 'dark',
      streamingServiceIds: ['netflix'],
      limitAlertsToOwnServices: true,
      createdAt: new Date('2026-05-01'),
    });

    await api.delete('/account').expect(204);

    expect(await database.select().from(users)).toEqual([
      {
        id: userId,
        email: null,
        displayName: '',
        locale: 'pt',
        theme: 'system',
        streamingServiceIds: [],
        limitAlertsToOwnServices: false,
        createdAt: server.clock.getCurrentTime(),
        deletedAt: server.clock.getCurrentTime(),
      },
    ]);
  });

  it('subtracts the ratings from the aggregates once, even when two requests race', async () => {
    const {api} = await createActiveUser(server);
    const otherUser = await server.signIn();
    await otherUser.api
      .post('/ratings')
      .send({titleId: RATED_TITLE_ID, stars: 3})
      .expect(200);

    await Promise.all([api.delete('/account'), api.delete('/account')]);

    expect(await database.select().from(titleRatingAggregates)).toEqual([
      {titleId: RATED_TITLE_ID, count: 1, sum: 3},
    ]);
  });

  it.each(['global', 'weekly', 'monthly'])(
    'keeps the %s position of a player who ranked below',
    async period => {
      const {api} = await createActiveUser(server);
      const otherUser = await server.signIn();
      await submitAnswer(otherUser, await startMatch(otherUser));

      await api.delete('/account').expect(204);

      const {body} = await otherUser.api.get(`/rankings/${period}`).expect(200);
      expect(body).toMatchObject({
        currentUser: {position: 2},
        items: [{position: 1, displayName: null}, {position: 2}],
      });
    },
  );

  it('revokes the token of every device', async () => {
    const phone = await server.signIn({email});
    const tablet = await server.signIn({email});

    await phone.api.delete('/account').expect(204);

    expect((await phone.api.get('/progress')).status).toBe(401);
    expect((await tablet.api.get('/progress')).status).toBe(401);
  });

  it('lets the email sign up again as a new account', async () => {
    const {api, userId} = await createActiveUser(server);
    await api.delete('/account').expect(204);

    await server.api.post('/auth/code').send({email}).expect(204);
    const {body} = await server.api
      .post('/auth/verify')
      .send({email, code: server.mailer.getLastCode()})
      .expect(200);

    expect(body.user.email).toBe(email);
    expect(body.user.id).not.toBe(userId);
  });
});
