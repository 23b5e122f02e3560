import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {createLogger} from '../../src/logger.js';
import {updateAccount} from '../../src/modules/account/updateAccount.js';
import {createMatch} from '../../src/modules/matches/createMatch.js';
import {getDailyQuiz} from '../../src/modules/matches/getDailyQuiz.js';
import {getProfile} from '../../src/modules/profile/getProfile.js';
import {getRanking} from '../../src/modules/rankings/getRanking.js';
import {getWatchlist} from '../../src/modules/watchlist/getWatchlist.js';
import {storeWatchlistEdits} from '../../src/modules/watchlist/storeWatchlistEdits.js';
import {createTestDatabase} from '../../test/testDatabase.js';
import {createFakeClock} from '../fakeClock.js';
import {seedSampleCatalog} from '../sample-catalog/seedSampleCatalog.js';
import {DEMO_EMAIL} from './demoLogin.js';
import {seedDemoData} from './seedDemoData.js';

const SEED_TIMEOUT_MS = 180_000;

const {database, drop} = await createTestDatabase();
const clock = createFakeClock('2027-01-13T12:00:00-03:00');
let userId;

const getContext = () => ({
  database,
  userId,
  locale: 'pt',
  now: clock.getCurrentTime(),
});
const queryRows = async (text, ...values) =>
  (await database.$client.query(text, values)).rows;

beforeAll(async () => {
  await seedSampleCatalog({database, clock, logger: createLogger('warn')});
  await seedDemoData({database, clock});
  [{id: userId}] = await queryRows(
    'SELECT id FROM users WHERE email = $1',
    DEMO_EMAIL,
  );
}, SEED_TIMEOUT_MS);

afterAll(drop);

function defineConsistencyTests() {
  it('has a streak that ends yesterday, with today’s quiz unplayed', async () => {
    const {progress} = await getProfile(getContext());

    expect(progress).toMatchObject({streakDays: 12, isStreakAtRisk: true});
    expect(await getDailyQuiz(getContext())).toMatchObject({state: 'unplayed'});
  });

  it('has the XP of its matches and title actions', async () => {
    const [{matchXp}] = await queryRows(
      'SELECT sum(xp_gained)::int AS "matchXp" FROM matches',
    );

    const {progress, ratings, watched, favorites} =
      await getProfile(getContext());

    expect(progress.xp).toBe(
      matchXp + 15 * ratings.count + 5 * watched.count + 3 * favorites.count,
    );
  });

  it('has the global points of its matches', async () => {
    const [expected] = await queryRows(
      'SELECT sum(score)::int AS points FROM matches',
    );

    const {currentUser} = await getRanking(getContext(), 'global');

    expect(currentUser).toMatchObject(expected);
  });

  it.each(['global', 'weekly', 'monthly'])(
    'has a mid-table %s position that equals a recount',
    async periodType => {
      const {period, currentUser} = await getRanking(getContext(), periodType);

      const higherEntries = await queryRows(
        'SELECT id FROM ranking_entries WHERE period = $1 AND points > $2',
        period,
        currentUser.points,
      );

      expect(currentUser.position).toBe(higherEntries.length + 1);
      expect(currentUser.position).toBeGreaterThan(20);
      expect(currentUser.position).toBeLessThan(250);
    },
  );
}

describe('the first run', () => {
  defineConsistencyTests();

  it('lists a title that arrived today, one for rent and one releasing in 7 days', async () => {
    const {items} = await getWatchlist(getContext());

    expect(items).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          state: 'available',
          availableSince: '2027-01-13',
        }),
        expect.objectContaining({state: 'waiting', hasRentOrBuy: true}),
        expect.objectContaining({
          state: 'waiting',
          releaseDateBR: '2027-01-20',
        }),
      ]),
    );
  });

  it('gives most titles a rating aggregate that equals a recount', async () => {
    const aggregates = await queryRows(
      'SELECT title_id, count, sum FROM title_rating_aggregates ORDER BY 1',
    );

    expect(aggregates.length).toBeGreaterThan(120);
    expect(aggregates).toEqual(
      await queryRows(
        'SELECT title_id, count(*)::int, sum(stars)::int FROM ratings GROUP BY 1 ORDER BY 1',
      ),
    );
  });

  it('changes nothing when repeated on the same day', async () => {
    const readState = () =>
      Promise.all([
        getProfile(getContext()),
        getWatchlist(getContext()),
        queryRows('SELECT * FROM ranking_entries ORDER BY id'),
        queryRows('SELECT * FROM notifications ORDER BY id'),
      ]);
    const expectedState = await readState();

    await seedDemoData({database, clock});

    expect(await readState()).toEqual(expectedState);
  });
});

describe('a run early on a later Monday that starts a month', () => {
  const removedTitleId = 'movie:244786';

  beforeAll(async () => {
    clock.setTime('2027-01-25T12:00:00-03:00');
    await updateAccount(getContext(), {displayName: 'renamed'});
    await createMatch(getContext(), {mode: 'daily'});
    await storeWatchlistEdits(database, getContext(), [
      {
        titleId: removedTitleId,
        deleted: true,
        updatedAt: clock.getCurrentTime(),
      },
    ]);
    clock.setTime('2027-02-01T00:05:00-03:00');
    await seedDemoData({database, clock});
  });

  defineConsistencyTests();

  it('keeps the edits made in the account', async () => {
    const {displayName} = await getProfile(getContext());
    const {items} = await getWatchlist(getContext());

    expect(displayName).toBe('renamed');
    expect(items).not.toContainEqual(
      expect.objectContaining({titleId: removedTitleId, deleted: false}),
    );
  });
});
