import {expect, it} from 'vitest';
import {localizeText} from '../../../../../test/catalogFactories.js';
import {
  getTitleQuestions,
  insertCreditedTitle,
  insertDistractorTitles,
} from '../../../../../test/quizCatalogFactories.js';
import {setUpTestServer} from '../../../../../test/testServer.js';
import {titleFacts} from '../../../../db/schema/catalog.js';
import {famousLines} from '../../../../db/schema/questions.js';

const {database, clock, runJob} = await setUpTestServer();

const SYNOPSIS = {
  pt: 'Um programador descobre que o mundo é uma simulação e se junta aos rebeldes.',
  en: 'A programmer discovers that the whole world is a simulation and joins the rebels.',
  es: 'Un programador descubre que el mundo es una simulación y se une a los rebeldes.',
};
const AWARD = {
  awardId: 'Q102427',
  name: {
    pt: 'Oscar de Melhor Filme',
    en: 'Academy Award for Best Picture',
    es: 'Óscar a la mejor película',
  },
  year: 1998,
};

async function generateQuestion(titleId, template) {
  await runJob('generate-questions');
  return (await getTitleQuestions(database, titleId, template))[0];
}

async function insertFacts(titleId, facts) {
  await database
    .insert(titleFacts)
    .values({titleId, fetchedAt: clock.getCurrentTime(), ...facts});
}

async function insertQuotedTitle() {
  const titleId = await insertCreditedTitle(database, {
    name: 'Matrix',
    franchiseId: 1,
  });
  await database
    .insert(famousLines)
    .values({titleId, lineNumber: 1, ...localizeText('A colher não existe.')});
  return titleId;
}

it('presents a famous line apart from the prompt and hides the image', async () => {
  await insertDistractorTitles(database);

  const question = await generateQuestion(
    await insertQuotedTitle(),
    'quoteTitle',
  );

  expect(question).toMatchObject({
    kind: 'quote',
    quote: 'A colher não existe.',
    answer: 'Matrix (1999)',
    imageRevealsAnswer: true,
  });
});

it.each([
  ['a movie of the same franchise', {name: 'Reloaded', franchiseId: 1}],
  ['a remake', {name: 'Matrix'}],
])('never offers %s for a famous line', async (_description, relatedTitle) => {
  await insertDistractorTitles(database, {originalLanguage: 'fr'});
  const relatedTitleId = await insertCreditedTitle(database, relatedTitle);

  const question = await generateQuestion(
    await insertQuotedTitle(),
    'quoteTitle',
  );

  expect(question.options.map(({key}) => key)).not.toContain(relatedTitleId);
});

it('asks which title a synopsis describes', async () => {
  await insertDistractorTitles(database);
  const titleId = await insertCreditedTitle(database, {
    name: 'Matrix',
    details: {synopsis: SYNOPSIS},
  });

  expect((await generateQuestion(titleId, 'synopsisTitle')).prompt).toContain(
    SYNOPSIS.pt,
  );
});

it.each([
  [
    'has a word of the name',
    {name: 'O Último Rebelde', details: {synopsis: SYNOPSIS}},
  ],
  [
    'is untranslated',
    {name: 'Matrix', details: {synopsis: localizeText(SYNOPSIS.en)}},
  ],
])('skips a synopsis that %s', async (_description, title) => {
  await insertDistractorTitles(database);
  const titleId = await insertCreditedTitle(database, title);

  expect(await generateQuestion(titleId, 'synopsisTitle')).toBeUndefined();
});

it("offers an award's nominees as distractors, never another winner", async () => {
  const titleId = await insertCreditedTitle(database, {name: 'Titanic'});
  const titleIds = [titleId, ...(await insertDistractorTitles(database))];
  for (const [index, id] of titleIds.entries()) {
    await insertFacts(id, {
      awards: [{...AWARD, outcome: index < 2 ? 'won' : 'nominated'}],
    });
  }

  const question = await generateQuestion(titleId, 'awardTitle');

  expect(question.distractors.sort()).toEqual([
    'Bravo (1999)',
    'Delta (1999)',
    'Tango (1999)',
  ]);
});

it('asks for the author of the source material', async () => {
  const titleIds = await insertDistractorTitles(database);
  for (const [index, id] of titleIds.entries()) {
    await insertFacts(id, {
      sourceMaterials: [
        {name: localizeText(`Book ${index}`), authors: [`Author ${index}`]},
      ],
    });
  }

  expect((await generateQuestion(titleIds[0], 'sourceAuthor')).answer).toBe(
    'Author 0',
  );
});

it('omits the years from the options of a franchise order question', async () => {
  await insertDistractorTitles(database, {franchiseId: 1});
  const titleId = await insertCreditedTitle(database, {
    name: 'Goldfinger',
    year: 1964,
    franchiseId: 1,
  });

  expect((await generateQuestion(titleId, 'franchiseOrder')).answer).toBe(
    'Goldfinger',
  );
});
