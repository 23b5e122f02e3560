import type {Database} from '../src/db/database.js';
import {enqueueNotifications} from '../src/modules/notifications/enqueueNotifications.js';
import {insertTitle, localizeText} from './catalogFactories.js';
import {signInDevice} from './libraryFactories.js';
import {playMatch, uploadOfflineMatch} from './matchFactories.js';
import {insertQuestions} from './questionFactories.js';
import type {TestServer, TestUser} from './testServer.js';

export const ACTIVE_USER = {
  email: 'ana@example.com',
  displayName: 'ana.cinefila',
};
export const RATED_TITLE_ID = 'movie:900603';

/** Creates a user who has a row in every table that has a `user_id`. */
export async function createActiveUser(server: TestServer): Promise<TestUser> {
  const {database, clock} = server;
  const titleId = await insertTitle(database, {
    id: RATED_TITLE_ID,
    name: 'Matrix',
  });
  await insertQuestions(database, 10);
  const user = await signInDevice(server, {
    ...ACTIVE_USER,
    enabledTypes: ['release'],
  });
  const {api, userId} = user;
  const updatedAt = user.getDeviceTime();
  const text = localizeText('Estreia hoje');

  await server.api
    .post('/auth/code')
    .send({email: ACTIVE_USER.email})
    .expect(204);
  await user.addTitle(titleId).expect(200);
  await api
    .post('/ratings')
    .send({titleId, stars: 5, review: 'Revi três vezes'})
    .expect(200);
  await api
    .put(`/interactions/${titleId}`)
    .send({favorite: true, updatedAt, clientTimestamp: updatedAt})
    .expect(200);
  await api.put('/resume').send({lastTitleId: titleId});
  await api.put('/push-token').send({pushToken: 'ana-phone'}).expect(204);
  await enqueueNotifications(database, clock.getCurrentTime(), [
    {userId, type: 'release', titleId, heading: text, body: text},
  ]);
  await uploadOfflineMatch(user);
  const match = await playMatch(user);
  await api
    .post(`/matches/${match.id}/reports`)
    .send({questionIndex: 0, reason: 'unclear'});
  return user;
}

/** Returns the rows of every table in PostgreSQL's catalog, as text. */
export async function dumpTables({
  $client: pool,
}: Database): Promise<Record<string, string[]>> {
  const {rows: tables} = await pool.query<{tablename: string}>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const {tablename} of tables) {
    const {rows} = await pool.query<{text: string}>(
      `SELECT table_row::text AS text FROM ${tablename} AS table_row ORDER BY 1`,
    );
    rowsByTable[tablename] = rows.map(row => row.text);
  }
  return rowsByTable;
}

export async function listUserTableNames({
  $client: pool,
}: Database): Promise<string[]> {
  const {rows} = await pool.query<{name: string}>(
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'user_id'`,
  );
  return rows.map(row => row.name);
}
