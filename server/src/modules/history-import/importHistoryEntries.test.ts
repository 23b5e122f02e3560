import {beforeEach, describe, expect, it} from 'vitest';
import {dumpTables} from '../../../test/accountDataFactories.js';
import {setOffers} from '../../../test/catalogFactories.js';
import {
  createHistoryFile,
  fetchLibrary,
  importFiles,
  previewFiles,
} from '../../../test/historyFactories.js';
import {signInDevice} from '../../../test/libraryFactories.js';
import {fetchProgress} from '../../../test/matchFactories.js';
import {insertIndexedTitle} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {titleRatingAggregates} from '../../db/schema/library.js';

const server = await setUpTestServer();
const {database, clock} = server;

const titleId = 'movie:446159';
const FILM_LINE = '2024-03-15,Bacurau,2019,uri';
const RATINGS_FILE = createHistoryFile('ratings.csv', `${FILM_LINE},3.5`);
const WATCHLIST_FILE = createHistoryFile('watchlist.csv', FILM_LINE);
const ALL_FILES = [
  RATINGS_FILE,
  WATCHLIST_FILE,
  createHistoryFile('likes/films.csv', FILM_LINE),
];

beforeEach(async () => {
  await insertIndexedTitle(database, {
    id: titleId,
    name: 'Bacurau',
    year: 2019,
    imdbId: 'tt1',
  });
});

describe('an import', () => {
  it('fills the watchlist, the favorites and the ratings', async () => {
    const user = await signInDevice(server);

    await importFiles(user, ...ALL_FILES);

    expect(await user.listTitleIds()).toEqual([titleId]);
    expect(await fetchLibrary(user, 'favorites')).toMatchObject([
      {
        title: {id: titleId},
        rating: {stars: 4, updatedAt: '2024-03-15T12:00:00.000Z'},
      },
    ]);
  });

  it.each([
    RATINGS_FILE,
    createHistoryFile(
      'imdb-watchlist.csv',
      '1,tt1,2024-03-01,Bacurau,Movie,2019,9,2024-03-15',
    ),
  ])('marks a title rated in $path as watched', async file => {
    const user = await server.signIn();

    await importFiles(user, file);

    expect(await fetchLibrary(user, 'watched')).toMatchObject([
      {title: {id: titleId}},
    ]);
  });

  it('counts the latest rating once when two services have the title', async () => {
    const imdbFile = createHistoryFile(
      'imdb-ratings.csv',
      'tt1,10,2025-01-01,Bacurau,movie,2019',
    );

    await importFiles(await server.signIn(), imdbFile, RATINGS_FILE);

    expect(await database.select().from(titleRatingAggregates)).toEqual([
      {titleId, count: 1, sum: 5},
    ]);
  });

  it('keeps an existing rating, even an older one', async () => {
    clock.setTime('2020-01-01T12:00:00Z');
    const user = await server.signIn();
    await user.api.post('/ratings').send({titleId, stars: 1}).expect(200);
    clock.setTime('2027-01-01T12:00:00Z');

    const {counts} = await importFiles(user, RATINGS_FILE);

    expect(counts).toMatchObject({ratings: 0, keptRatings: 1});
    expect(await fetchLibrary(user, 'ratings')).toMatchObject([
      {rating: {stars: 1}},
    ]);
  });

  it('changes nothing when the files or a batch are sent again', async () => {
    const user = await server.signIn();
    const {entries} = await importFiles(user, ...ALL_FILES);
    const expectedTables = await dumpTables(database);
    clock.advanceTime(60_000);

    await importFiles(user, ...ALL_FILES);
    await user.api.post('/history-import/entries').send({entries}).expect(200);

    expect(await dumpTables(database)).toEqual(expectedTables);
  });

  it('does not restore a title that was removed after the date in the file', async () => {
    const user = await signInDevice(server);
    await importFiles(user, WATCHLIST_FILE);
    await user.removeTitle(titleId).expect(200);

    const {counts} = await importFiles(user, WATCHLIST_FILE);

    expect(counts).toMatchObject({watchlist: 0, keptRemovals: 1});
    expect(await user.listTitleIds()).toEqual([]);
  });

  it('stores a future date as the current time', async () => {
    const user = await server.signIn();

    await importFiles(
      user,
      createHistoryFile('ratings.csv', '2099-01-01,Bacurau,2019,uri,4'),
    );

    expect(await fetchLibrary(user, 'ratings')).toMatchObject([
      {rating: {updatedAt: clock.getCurrentTime().toISOString()}},
    ]);
  });

  it('gives no XP and no trophy progress', async () => {
    const user = await server.signIn();

    await importFiles(user, ...ALL_FILES);

    expect(await fetchProgress(user)).toMatchObject({xp: 0});
    expect(await dumpTables(database)).toMatchObject({
      user_trophies: [],
      trophy_counters: [],
    });
  });

  it('sends no alert for a title that already streams', async () => {
    await setOffers(database, titleId, ['netflix']);
    const user = await signInDevice(server, {
      enabledTypes: ['availability', 'release', 'trophy'],
    });

    await importFiles(user, WATCHLIST_FILE);
    await server.runJob('check-availability');

    expect(await user.listNotifications()).toEqual([]);
  });

  it('refuses a batch with an unknown title', async () => {
    const user = await server.signIn();
    const {entries} = await previewFiles(user, RATINGS_FILE);

    const response = await user.api
      .post('/history-import/entries')
      .send({entries: [{...entries[0], titleId: 'movie:1'}]});

    expect(response.status).toBe(404);
  });
});

describe('an imported review', () => {
  it('joins the current rating, which supersedes that of its diary entry', async () => {
    const user = await server.signIn();

    await importFiles(
      user,
      RATINGS_FILE,
      createHistoryFile(
        'reviews.csv',
        '2025-01-01,Bacurau,2019,entry,1,Forte,',
      ),
    );

    expect(await fetchLibrary(user, 'ratings')).toMatchObject([
      {rating: {stars: 4, review: 'Forte'}},
    ]);
  });

  it('can have 2,000 code points', async () => {
    const user = await server.signIn();
    const review = '🍿'.repeat(2000);

    await importFiles(
      user,
      createHistoryFile('reviews.csv', `${FILM_LINE},4,${review},`),
    );

    expect(await fetchLibrary(user, 'ratings')).toMatchObject([
      {rating: {review}},
    ]);
  });

  it.each([
    {
      type: 'reviewTooLong',
      lines: [`${FILM_LINE},4,${'a'.repeat(2001)},`],
      expectedRating: {stars: 4, review: null},
    },
    {
      type: 'reviewWithoutRating',
      lines: [`${FILM_LINE},,Forte,`],
      expectedRating: null,
    },
    {
      type: 'multipleReviews',
      lines: [
        '2025-01-01,Bacurau,2019,entry,5,Nova,',
        `${FILM_LINE},3,Antiga,`,
      ],
      expectedRating: {stars: 5, review: 'Nova'},
    },
  ])(
    'is reported as $type when it is left out',
    async ({type, lines, expectedRating}) => {
      const user = await server.signIn();

      const {warnings} = await importFiles(
        user,
        createHistoryFile('reviews.csv', ...lines),
      );

      expect(warnings).toEqual([{type, titleNames: ['Bacurau']}]);
      expect(await fetchLibrary(user, 'watched')).toMatchObject([
        {rating: expectedRating},
      ]);
    },
  );
});
