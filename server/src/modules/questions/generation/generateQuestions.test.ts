import {eq} from 'drizzle-orm';
import {beforeEach, expect, it} from 'vitest';
import {insertCredit} from '../../../../test/catalogFactories.js';
import {
  getTitleQuestions,
  insertCreditedTitle,
  insertDistractorTitles,
} from '../../../../test/quizCatalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {credits, titles} from '../../../db/schema/catalog.js';
import {questions} from '../../../db/schema/questions.js';
import {generateQuestions} from './generateQuestions.js';

const server = await setUpTestServer();
const {database, clock} = server;
const titleId = 'movie:603';

beforeEach(async () => {
  await insertDistractorTitles(database);
  await insertCreditedTitle(database, {
    id: titleId,
    name: 'Matrix',
    directors: ['Lana Wachowski'],
    cast: [['Keanu Reeves', 'Neo']],
  });
  await generateQuestions(server);
});

async function getQuestion(template) {
  return (await getTitleQuestions(database, titleId, template))[0];
}

async function regenerateWithChanges(changes) {
  await database.update(titles).set(changes).where(eq(titles.id, titleId));
  await generateQuestions(server);
}

it('derives an id from the template and the TMDB id', async () => {
  expect((await getQuestion('releaseYear')).id).toBe('releaseYear:movie:603');
});

it('writes nothing when the catalog is unchanged', async () => {
  expect(await generateQuestions(server)).toEqual({changedQuestionCount: 0});
});

it('keeps the options when closer titles join the catalog', async () => {
  const {options} = await getQuestion('director');
  await insertCreditedTitle(database, {
    originalLanguage: 'fr',
    directors: ['Luc Besson'],
  });

  await regenerateWithChanges({originalLanguage: 'fr'});

  expect((await getQuestion('director')).options).toEqual(options);
});

it('repairs a changed answer at the same index', async () => {
  const {correctIndex} = await getQuestion('releaseYear');

  await regenerateWithChanges({year: 1998});

  expect(await getQuestion('releaseYear')).toMatchObject({
    answer: '1998',
    correctIndex,
  });
});

it('replaces only the distractor that became true', async () => {
  const {
    options,
    distractors: [coDirector, ...others],
  } = await getQuestion('director');
  const personId = Number(
    options.find(({text}) => text === coDirector).key.split(':')[1],
  );
  await insertCredit(database, {
    titleId,
    personId,
    role: 'director',
    billingOrder: 1,
  });

  await generateQuestions(server);

  expect((await getQuestion('director')).distractors).toEqual([
    expect.not.stringContaining(coDirector),
    ...others,
  ]);
});

it('retires a question whose credit was removed', async () => {
  await database.delete(credits).where(eq(credits.titleId, titleId));

  await generateQuestions(server);

  expect(await getQuestion('director')).toBeUndefined();
});

it.each([
  ['deleted', {deletedAt: new Date('2027-01-10')}],
  ['unreleased', {year: 2027, releaseDate: '2027-06-01'}],
  ['barely voted', {voteCount: 30}],
])(
  'keeps no question about a title that is %s',
  async (_description, changes) => {
    await regenerateWithChanges(changes);

    expect(await getQuestion('director')).toBeUndefined();
  },
);

it('weighs the votes of a Brazilian title', async () => {
  await regenerateWithChanges({
    voteCount: 30,
    countryCodes: ['BR'],
    originalLanguage: 'pt',
  });

  expect((await getQuestion('director')).answer).toBe('Lana Wachowski');
});

it('restores the questions of a title that returns', async () => {
  await regenerateWithChanges({deletedAt: clock.getCurrentTime()});

  await regenerateWithChanges({deletedAt: null});

  expect((await getQuestion('director')).answer).toBe('Lana Wachowski');
});

it("never undoes an editor's retirement", async () => {
  await database.update(questions).set({retiredAt: clock.getCurrentTime()});

  await regenerateWithChanges({year: 1998});

  expect(await getQuestion('releaseYear')).toBeUndefined();
});
