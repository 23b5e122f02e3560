import {parse} from 'csv-parse/sync';
import {camelCase} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {
  ACTIVE_USER,
  createActiveUser,
  listUserTableNames,
} from '../../../test/accountDataFactories.js';
import {insertTitle} from '../../../test/catalogFactories.js';
import {
  fetchExport,
  fetchLibrary,
  importFiles,
} from '../../../test/historyFactories.js';
import {MINUTE_MS, signInDevice} from '../../../test/libraryFactories.js';
import {startMatch, submitAnswer} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer, type TestUser} from '../../../test/testServer.js';
import {matches} from '../../db/schema/matches.js';
import {hashText} from '../auth/hashText.js';

const server = await setUpTestServer();
const {database, clock} = server;

const REVIEWS = [
  '=1+1',
  '+ ou -',
  '- lento\n- longo',
  '@ana veja',
  "'=citação",
  "'Tis good",
  '"Aspas", vírgula;=2+2',
  '<b>Não é HTML</b> &amp; 🍿\r\n\t=3',
];

function markTitle({api}: TestUser, titleId: string, fields: object) {
  clock.advanceTime(MINUTE_MS + 1);
  const updatedAt = clock.getCurrentTime();
  return api
    .put(`/interactions/${titleId}`)
    .send({...fields, updatedAt, clientTimestamp: updatedAt})
    .expect(200);
}

/** Every title has an edited rating and distinct dates; every second one is unmarked as watched. */
async function createUserWithHistory() {
  const user = await signInDevice(server);
  const titleIds = [];
  for (const [index, review] of REVIEWS.entries()) {
    const titleId = await insertTitle(database, {name: `=Filme ${index}`});
    await user.addTitle(titleId).expect(200);
    for (const stars of [1, 4]) {
      clock.advanceTime(MINUTE_MS + 1);
      await user.api
        .post('/ratings')
        .send({titleId, stars, review})
        .expect(200);
    }
    await markTitle(
      user,
      titleId,
      index % 2 ? {watched: false} : {favorite: true},
    );
    titleIds.push(titleId);
  }
  return {...user, titleIds};
}

describe('the CSV export', () => {
  it('imports into another account with every list, rating and date', async () => {
    const user = await createUserWithHistory();
    const otherUser = await server.signIn();

    await importFiles(otherUser, {
      path: 'backup.csv',
      text: await fetchExport(user, 'csv'),
    });

    const {titles} = JSON.parse(await fetchExport(otherUser, 'json'));
    expect(titles).toEqual(JSON.parse(await fetchExport(user, 'json')).titles);
    expect(titles).toMatchObject(REVIEWS.map(review => ({review, stars: 4})));
    for (const list of ['ratings', 'watched', 'favorites'] as const) {
      expect(await fetchLibrary(otherUser, list)).toEqual(
        await fetchLibrary(user, list),
      );
    }
  });

  it('restores what the same account removed after the export', async () => {
    const user = await createUserWithHistory();
    const text = await fetchExport(user, 'csv');
    for (const titleId of user.titleIds) {
      await markTitle(user, titleId, {watched: false, favorite: false});
      await user.removeTitle(titleId).expect(200);
      await user.api.delete(`/ratings/${titleId}`).expect(204);
    }

    await importFiles(user, {path: 'backup.csv', text});

    expect(await fetchExport(user, 'csv')).toBe(text);
  });

  it.each([',', ';', '\t'])(
    'has no formula cell when it is split at %j',
    async delimiter => {
      const text = await fetchExport(await createUserWithHistory(), 'csv');

      const cells = text.split(/[\r\n]/).flatMap(line => line.split(delimiter));

      expect(cells.filter(cell => /^"*[=+\-@]/.test(cell))).toEqual([]);
    },
  );

  it('omits a removed title', async () => {
    const user = await signInDevice(server);
    const titleId = await insertTitle(database);
    await user.addTitle(titleId).expect(200);
    await user.removeTitle(titleId).expect(200);

    const text = await fetchExport(user, 'csv');

    expect(parse(text, {bom: true, columns: true})).toEqual([]);
  });
});

describe('the JSON export', () => {
  it('has the account and its rows of every table', async () => {
    const user = await createActiveUser(server);

    const sections = JSON.parse(await fetchExport(user, 'json'));

    expect(sections.account).toMatchObject(ACTIVE_USER);
    for (const tableName of await listUserTableNames(database)) {
      expect(sections).toHaveProperty([camelCase(tableName), 0]);
    }
  });

  it('has null for the lists and the rating that a title lacks', async () => {
    const user = await signInDevice(server);
    await user.addTitle(await insertTitle(database)).expect(200);

    const {titles} = JSON.parse(await fetchExport(user, 'json'));

    expect(titles).toMatchObject([
      {
        listedAt: expect.any(String),
        watchedAt: null,
        favoritedAt: null,
        stars: null,
      },
    ]);
  });

  it('writes times in UTC with milliseconds', async () => {
    clock.setTime('2027-01-11T22:05:09.120-03:00');
    const user = await signInDevice(server);
    await user.addTitle(await insertTitle(database)).expect(200);

    const {watchlistItems} = JSON.parse(await fetchExport(user, 'json'));

    expect(watchlistItems).toMatchObject([
      {addedAt: '2027-01-12T01:05:09.120Z'},
    ]);
  });

  it('has no rows of another user', async () => {
    await createActiveUser(server);

    const sections = JSON.parse(
      await fetchExport(await server.signIn(), 'json'),
    );

    expect(sections).toMatchObject({
      titles: [],
      ratings: [],
      matches: [],
      rankingEntries: [],
    });
  });

  it('omits the hash of the session token', async () => {
    const user = await createActiveUser(server);

    expect(await fetchExport(user, 'json')).not.toContain(hashText(user.token));
  });

  it('omits the ids of unanswered questions', async () => {
    await insertQuestions(database, 10);
    const user = await server.signIn();
    await submitAnswer(user, await startMatch(user));
    const [match] = await database.select().from(matches);

    const json = await fetchExport(user, 'json');

    expect(
      match?.questionIds.filter(id => json.includes(`"${id}"`)),
    ).toHaveLength(1);
  });
});
