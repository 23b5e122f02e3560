import {and, eq} from 'drizzle-orm';
import type {Database} from '../src/db/database.js';
import type {PersonRow} from '../src/db/schema/catalog.js';
import {questions} from '../src/db/schema/questions.js';
import type {Locale} from '../src/i18n/locale.js';
import type {QuestionTemplate} from '../src/modules/questions/questionTemplates.js';
import {
  renderQuestions,
  type RenderedQuestion,
} from '../src/modules/questions/renderQuestions.js';
import {isActiveQuestion} from '../src/modules/questions/selection/questionFilters.js';
import {insertCredit, insertPerson, insertTitle} from './catalogFactories.js';

type CreditedTitle = Parameters<typeof insertTitle>[1] & {
  /** The creators, for a series. */
  directors?: string[];
  cast?: [actor: string, character: string, gender?: PersonRow['gender']][];
};

/** Inserts a title with enough votes to yield questions, and returns its id. */
export async function insertCreditedTitle(
  database: Database,
  {directors = [], cast = [], ...overrides}: CreditedTitle,
): Promise<string> {
  const titleId = await insertTitle(database, {
    voteCount: 20_000,
    genreIds: [18],
    ...overrides,
  });
  const role = overrides.type === 'series' ? 'creator' : 'director';
  for (const name of directors) {
    await insertCredit(database, {
      titleId,
      role,
      personId: await insertPerson(database, {name}),
    });
  }
  for (const [
    billingOrder,
    [name, character, gender = 'male'],
  ] of cast.entries()) {
    const personId = await insertPerson(database, {name, gender});
    await insertCredit(database, {
      titleId,
      role: 'cast',
      personId,
      character,
      billingOrder,
    });
  }
  return titleId;
}

/** Inserts four unrelated titles that supply distractors, and returns their ids. */
export async function insertDistractorTitles(
  database: Database,
  overrides: CreditedTitle = {},
): Promise<string[]> {
  const titleIds: string[] = [];
  for (const name of ['Alfa', 'Bravo', 'Delta', 'Tango']) {
    titleIds.push(
      await insertCreditedTitle(database, {
        name,
        directors: [`Director ${name}`],
        cast: [
          [`Actor ${name}`, `${name}son`],
          [`Actress ${name}`, `${name}lina`, 'female'],
        ],
        ...overrides,
      }),
    );
  }
  return titleIds;
}

/** Renders the active questions that `template` made about a title. */
export async function getTitleQuestions(
  database: Database,
  titleId: string,
  template: QuestionTemplate,
  locale: Locale = 'pt',
): Promise<(RenderedQuestion & {answer?: string; distractors: string[]})[]> {
  const rows = await database
    .select({id: questions.id})
    .from(questions)
    .where(
      and(
        eq(questions.titleId, titleId),
        eq(questions.template, template),
        isActiveQuestion,
      ),
    )
    .orderBy(questions.id);
  const rendered = await renderQuestions(
    database,
    rows.map(({id}) => id),
    locale,
  );
  return rendered.map(question => {
    const texts = question.options.map(({text}) => text);
    return {
      ...question,
      answer: texts[question.correctIndex],
      distractors: texts.toSpliced(question.correctIndex, 1),
    };
  });
}
