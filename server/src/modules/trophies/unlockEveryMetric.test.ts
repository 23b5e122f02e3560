import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {
  DAY_MS,
  insertNumberedTitles,
  signInDevice,
} from '../../../test/libraryFactories.js';
import {
  playMatch,
  startMatch,
  submitAnswer,
  uploadOfflineMatch,
} from '../../../test/matchFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {markTitle, uploadResults} from '../../../test/trophyFactories.js';
import {userTrophies} from '../../db/schema/trophies.js';
import {TROPHY_METRICS} from './definitions/metrics.js';

type Action = (
  user: Awaited<ReturnType<typeof signInDevice>>,
) => Promise<unknown>;
type TitleOverrides = Parameters<typeof insertTitle>[1];

const server = await setUpTestServer();
const {database, clock} = server;

function playOnThreeDays(
  mode: 'daily' | 'competitive' | 'quote' | 'practice',
): Action {
  return async user => {
    await insertQuestions(database, 30, {
      kind: mode === 'quote' ? 'quote' : 'fact',
      difficulty: 3,
    });
    for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
      await playMatch(user, {mode});
      clock.advanceTime(DAY_MS);
    }
  };
}

const playCustomMatch: Action = async user => {
  await insertQuestions(database, 20);
  await playMatch(user, {
    mode: 'custom',
    scope: {decade: 1990, mode: 'practice'},
    questionCount: 20,
  });
};

const answerAtLastSecond: Action = async user => {
  await insertQuestions(database, 10);
  const match = await startMatch(user);
  clock.advanceTime(29_000);
  await submitAnswer(user, match);
};

const winWeekAndMonth: Action = async user => {
  await insertQuestions(database, 10);
  await submitAnswer(user, await startMatch(user));
  clock.advanceTime(31 * DAY_MS);
  await server.runJob('award-season-trophies');
};

const rateAndFavoriteTenTitles: Action = async user => {
  for (const titleId of await insertNumberedTitles(server, 10)) {
    await user.api.post('/ratings').send({titleId, stars: 4});
    await markTitle(server, user, titleId, {favorite: true});
  }
};

function finishMatchAt(brazilTime: string): Action {
  return user => {
    clock.setTime(`${brazilTime}-03:00`);
    return uploadOfflineMatch(user);
  };
}

function finishMatchWith(results: number[]): Action {
  return async user =>
    uploadResults(
      user,
      await insertQuestions(database, results.length),
      results,
    );
}

function watchAndFavoriteTitle(title: TitleOverrides): Action {
  return async user =>
    markTitle(server, user, await insertTitle(database, title), {
      watched: true,
      favorite: true,
    });
}

function rateTitle(id: string, stars: number, review?: string): Action {
  return async user =>
    user.api
      .post('/ratings')
      .send({titleId: await insertTitle(database, {id}), stars, review});
}

function listTitle(id: string): Action {
  return async user => user.addTitle(await insertTitle(database, {id}));
}

const CASES: [metricIds: string[], Action][] = [
  [
    [
      'matches',
      'competitiveMatches',
      'correctAnswers',
      'fastAnswers',
      'hardAnswers',
      'titleAnswers',
      'topicAnswers',
      'perfectMatches',
      'longestRun',
      'bestScore',
      'level',
      'weeklyPoints',
      'monthlyPoints',
      'globalPoints',
    ],
    playOnThreeDays('competitive'),
  ],
  [['dailyMatches', 'perfectDailyMatches', 'streak'], playOnThreeDays('daily')],
  [['quoteMatches'], playOnThreeDays('quote')],
  [['practiceMatches'], playOnThreeDays('practice')],
  [['customMatches', 'longestMatch'], playCustomMatch],
  [['weeklyTop', 'weeklyPodium', 'weeklyWins'], winWeekAndMonth],
  [['monthlyTop', 'monthlyPodium', 'monthlyWins'], winWeekAndMonth],
  [['ratings', 'watched', 'favorites'], rateAndFavoriteTenTitles],
  [
    ['scopedRatings', 'scopedWatched', 'scopedFavorites'],
    rateAndFavoriteTenTitles,
  ],
  [['reviews'], rateTitle('movie:1', 4, 'Ótimo.')],
  [['listed'], listTitle('movie:1')],
  [['secret1'], finishMatchAt('2027-01-12T00:30')],
  [['secret2'], finishMatchAt('2027-01-12T15:30')],
  [['secret3'], finishMatchAt('2027-08-13T23:00')],
  [['secret4'], finishMatchAt('2027-05-04T23:00')],
  [['secret5'], finishMatchAt('2027-02-02T23:00')],
  [['secret6'], finishMatchAt('2027-10-21T23:00')],
  [['secret7'], finishMatchAt('2027-12-25T23:00')],
  [['secret8'], finishMatchAt('2027-06-19T23:00')],
  [['secret9'], finishMatchWith([0, 0, 0, 0, 0])],
  [['secret10'], finishMatchWith([0, 0, 0, 1, 1])],
  [['secret11'], finishMatchWith([1, 1, 1, 1, 0])],
  [['secret12'], finishMatchWith([0, 1, 0, 1, 0])],
  [['secret13'], answerAtLastSecond],
  [['secret14'], watchAndFavoriteTitle({id: 'movie:603'})],
  [['secret15'], rateTitle('movie:550', 4, 'Ótimo.')],
  [['secret16'], rateTitle('movie:238', 5)],
  [['secret17'], listTitle('movie:578')],
  [['secret18'], watchAndFavoriteTitle({id: 'movie:40096'})],
  [['secret19'], watchAndFavoriteTitle({runtimeMinutes: 210})],
  [['secret20'], watchAndFavoriteTitle({year: 1926})],
  [['secret21'], rateTitle('movie:1', 1)],
  [['secret22'], watchAndFavoriteTitle({countryCodes: ['BR', 'FR', 'DE']})],
];

it('has a case for every metric', () => {
  expect(CASES.flatMap(([metricIds]) => metricIds).sort()).toEqual(
    TROPHY_METRICS.map(metric => metric.id).sort(),
  );
});

it.each(CASES)(
  'unlocks a trophy of each of %j',
  async (metricIds, runAction) => {
    const user = await signInDevice(server);

    await runAction(user);

    const rows = await database.select().from(userTrophies);
    expect(rows.map(row => row.trophyId.split(':')[0])).toEqual(
      expect.arrayContaining(metricIds),
    );
  },
);
