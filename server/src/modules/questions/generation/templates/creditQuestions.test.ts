import {beforeEach, expect, it} from 'vitest';
import {
  getTitleQuestions,
  insertCreditedTitle,
  insertDistractorTitles,
} from '../../../../../test/quizCatalogFactories.js';
import {setUpTestServer} from '../../../../../test/testServer.js';

const {database, runJob} = await setUpTestServer();

beforeEach(async () => {
  await insertDistractorTitles(database);
});

async function generateForTitle(template, title, locale) {
  const titleId = await insertCreditedTitle(database, title);
  await runJob('generate-questions');
  return getTitleQuestions(database, titleId, template, locale);
}

it('never offers the second director as a distractor, even through another movie', async () => {
  await insertCreditedTitle(database, {
    name: 'Fargo',
    directors: ['Ethan Coen'],
  });

  const [question] = await generateForTitle('director', {
    directors: ['Joel Coen', 'Ethan Coen', 'Director Alfa'],
  });

  expect(question.distractors.sort()).toEqual([
    'Director Bravo',
    'Director Delta',
    'Director Tango',
  ]);
});

it('never offers another actor of the same character as a distractor', async () => {
  const [question] = await generateForTitle('characterActor', {
    cast: [
      ['Jessica Chastain', 'Murph', 'female'],
      ['Mackenzie Foy', 'Young Murph', 'female'],
    ],
  });

  expect(question.distractors).not.toContain('Mackenzie Foy');
});

it("offers only actors of the answer's gender", async () => {
  const [question] = await generateForTitle('characterActor', {
    cast: [
      ['Carrie-Anne Moss', 'Trinity', 'female'],
      ['Keanu Reeves', 'Neo'],
    ],
  });

  expect(question.distractors).toEqual(
    Array(3).fill(expect.stringMatching(/^Actress/)),
  );
});

it('asks only about roles with a proper name', async () => {
  const questions = await generateForTitle('actorCharacter', {
    cast: [
      ['Stan Lee', 'Self'],
      ['Jim Varney', ''],
      ['Tom Hanks', 'Woody (voice)'],
      ['Christian Bale', 'Bruce Wayne / Batman'],
    ],
  });

  expect(questions.map(({answer}) => answer)).toEqual(['Woody', 'Bruce Wayne']);
});

it('skips a question whose prompt contains its answer', async () => {
  const questions = await generateForTitle('actorCharacter', {
    name: 'Forrest Gump',
    cast: [['Tom Hanks', 'Forrest Gump']],
  });

  expect(questions).toEqual([]);
});

it("never offers another of the actor's movies as a distractor", async () => {
  const [question] = await generateForTitle('actorTitle', {
    cast: [['Actor Alfa', 'Neo']],
  });

  expect(question.distractors.sort()).toEqual([
    'Bravo (1999)',
    'Delta (1999)',
    'Tango (1999)',
  ]);
});

it("draws a drama's distractors from titles in its language", async () => {
  const drama = {type: 'series', isDrama: true, originalLanguage: 'ko'};
  const creators = ['Jo Yong', 'Kim Eun-sook', 'Park Jae-bum'];
  await insertDistractorTitles(database, {type: 'series'});
  for (const creator of creators) {
    await insertCreditedTitle(database, {...drama, directors: [creator]});
  }

  const [question] = await generateForTitle('creator', {
    ...drama,
    directors: ['Park Ji-eun'],
  });

  expect(question.distractors.sort()).toEqual(creators);
});

it('rates a supporting role as harder than a lead', async () => {
  const questions = await generateForTitle('characterActor', {
    cast: [
      ['Keanu Reeves', 'Neo'],
      ['Laurence Fishburne', 'Morpheus'],
      ['Joe Pantoliano', 'Cypher'],
    ],
  });

  expect(questions.map(({difficulty}) => difficulty)).toEqual([1, 1, 2]);
});

it('explains who the chosen wrong actor plays', async () => {
  const [question] = await generateForTitle('characterActor', {
    cast: [
      ['Matthew McConaughey', 'Cooper'],
      ['Casey Affleck', 'Tom'],
    ],
  });

  expect(
    question.options.find(({text}) => text === 'Casey Affleck').explanation,
  ).toBe(
    'Casey Affleck interpreta Tom; Matthew McConaughey interpreta Cooper.',
  );
});

it.each([
  ['pt', 'Quem dirigiu Duna (2021)?'],
  ['en', 'Who directed Dune (2021)?'],
  ['es', '¿Quién dirigió Duna (2021)?'],
])(
  'identifies a remake by its year in the %s prompt',
  async (locale, expectedPrompt) => {
    const title = {
      name: {pt: 'Duna', en: 'Dune', es: 'Duna'},
      year: 2021,
      directors: ['Denis Villeneuve'],
    };

    const [question] = await generateForTitle('director', title, locale);

    expect(question.prompt).toBe(expectedPrompt);
  },
);

it('identifies a remake by its lead actor when the year is the answer', async () => {
  const [question] = await generateForTitle('releaseYear', {
    name: 'Duna',
    year: 2021,
    cast: [['Timothée Chalamet', 'Paul']],
  });

  expect(question.prompt).toBe(
    'Em que ano estreou o filme “Duna”, com Timothée Chalamet?',
  );
});

it('offers no future year', async () => {
  const [question] = await generateForTitle('releaseYear', {
    year: 2026,
    cast: [['Wagner Moura', 'Marcelo']],
  });

  expect(question.distractors).toEqual(['2020', '2022', '2024']);
});
