import {range} from 'es-toolkit';
import type {Database} from '../src/db/database.js';
import {questions} from '../src/db/schema/questions.js';
import {refreshQuestionPools} from '../src/modules/questions/generation/refreshQuestionPools.js';
import {OPTION_COUNT} from '../src/modules/questions/questionTemplates.js';
import {insertTitle, localizeText} from './catalogFactories.js';
import {getNextId} from './idSequence.js';

/**
 * Inserts selectable release-year questions and returns their ids. `correctIndex`
 * defaults to 0, and each gets a title of its own unless `titleId` is given.
 */
export async function insertQuestions(
  database: Database,
  count: number,
  overrides: Partial<typeof questions.$inferInsert> = {},
): Promise<string[]> {
  const {
    correctIndex = 0,
    genreIds = [18],
    decade = 1990,
    kind = 'fact',
  } = overrides;
  const year = decade + 9;
  const rows: (typeof questions.$inferInsert)[] = [];
  while (rows.length < count) {
    const titleId =
      overrides.titleId ?? (await insertTitle(database, {genreIds, year}));
    rows.push({
      id: `releaseYear:${titleId}:${getNextId()}`,
      template: 'releaseYear',
      kind,
      titleId,
      clue: kind === 'quote' ? localizeText('A famous line.') : null,
      options: range(OPTION_COUNT).map(index => ({
        titleId,
        value: String(year + index - correctIndex),
      })),
      correctIndex,
      difficulty: 1,
      genreIds,
      decade,
      weightedVoteCount: 10_000,
      ...overrides,
    });
  }
  await database.insert(questions).values(rows);
  await refreshQuestionPools(database);
  return rows.map(({id}) => id);
}
