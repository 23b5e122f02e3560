import {beforeEach, expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {insertQuestions} from '../../../test/questionFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {recordAnsweredQuestions} from './recordAnsweredQuestions.js';
import {selectDailyQuestionIds} from './selectDailyQuestionIds.js';
import {selectQuestionIds} from './selectQuestionIds.js';

const {database, signIn} = await setUpTestServer();
let userId;

beforeEach(async () => {
  ({userId} = await signIn());
});

async function selectSortedIds(options) {
  return (
    await selectQuestionIds(database, {
      userId,
      scope: null,
      count: 10,
      ...options,
    })
  ).sort();
}

it('gives 12 distinct questions from a scope of 12, answered or not', async () => {
  const titleId = await insertTitle(database);
  const ids = await insertQuestions(database, 12, {titleId});
  await recordAnsweredQuestions(database, userId, ids.slice(0, 5));

  expect(await selectSortedIds({scope: {titleId}, count: 12})).toEqual(
    ids.sort(),
  );
});

it('prefers the questions that the user has not answered', async () => {
  const ids = await insertQuestions(database, 40);
  await recordAnsweredQuestions(database, userId, ids.slice(10));

  expect(await selectSortedIds()).toEqual(ids.slice(0, 10).sort());
});

it.each([
  ['a genre', {genreIds: [35, 27]}, {scope: {genreId: 27}}],
  ['a decade', {decade: 1970}, {scope: {decade: 1970}}],
  ['famous lines', {kind: 'quote'}, {kind: 'quote'}],
])(
  'restricts the selection to %s',
  async (_description, overrides, options) => {
    await insertQuestions(database, 2);
    const ids = await insertQuestions(database, 2, overrides);

    expect(await selectSortedIds(options)).toEqual(ids.sort());
  },
);

it.each([
  ['retired questions', {retiredAt: new Date('2027-01-01')}],
  ['little-known titles', {weightedVoteCount: 500}],
  ['the practice pack', {isInPracticePack: true}],
])(
  'excludes %s from unscoped ranked play and the daily quiz',
  async (_description, overrides) => {
    await insertQuestions(database, 1, overrides);
    const ids = await insertQuestions(database, 1);

    expect(await selectSortedIds({isRanked: true})).toEqual(ids);
    expect(await selectDailyQuestionIds(database, '2027-01-11')).toEqual(ids);
  },
);

it('includes the practice pack and little-known titles in scoped ranked play', async () => {
  const ids = await insertQuestions(database, 1, {
    isInPracticePack: true,
    weightedVoteCount: 500,
  });

  expect(
    await selectSortedIds({scope: {decade: 1990}, isRanked: true}),
  ).toEqual(ids);
});

it('selects the same 10 daily questions for one date', async () => {
  await insertQuestions(database, 25);
  const ids = await selectDailyQuestionIds(database, '2027-01-11');

  expect(ids).toHaveLength(10);
  expect(await selectDailyQuestionIds(database, '2027-01-11')).toEqual(ids);
});
