import {countBy} from 'es-toolkit';
import {expect, it} from 'vitest';
import {insertTitle} from '../../../../test/catalogFactories.js';
import {insertQuestions} from '../../../../test/questionFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {getPracticeQuestions} from '../getPracticeQuestions.js';
import {publishPracticePack} from './publishPracticePack.js';

const {database} = await setUpTestServer();

async function publishPack(date = '2027-01-11') {
  await publishPracticePack(database, new Date(`${date}T12:00:00Z`));
  return getPracticeQuestions(database, 'pt');
}

it.each([
  [30, 10],
  [1800, 500],
])(
  'takes from a bank of %i questions a pack of %i',
  async (bankSize, expectedSize) => {
    await insertQuestions(database, bankSize, {
      titleId: await insertTitle(database),
    });

    expect((await publishPack()).questions).toHaveLength(expectedSize);
  },
);

it('excludes famous lines and little-known titles', async () => {
  await insertQuestions(database, 6, {kind: 'quote'});
  await insertQuestions(database, 6, {weightedVoteCount: 500});

  expect(await publishPack()).toEqual({version: 0, questions: []});
});

it('balances the decades', async () => {
  await insertQuestions(database, 15, {decade: 2010});
  await insertQuestions(database, 3, {decade: 1970});

  const {questions} = await publishPack();

  expect(countBy(questions, ({decade}) => decade)).toEqual({1970: 3, 2010: 3});
});

it.each([
  ['2027-01-17', 1],
  ['2027-01-18', 2],
])(
  'keeps a pack for a week: on %s the version is %i',
  async (date, expectedVersion) => {
    await insertQuestions(database, 6);
    await publishPack();

    expect((await publishPack(date)).version).toBe(expectedVersion);
  },
);
