import {and, max} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {practicePacks, questions} from '../../db/schema/questions.js';
import type {Locale} from '../../i18n/locale.js';
import {renderQuestions, type RenderedQuestion} from './renderQuestions.js';
import {isActiveQuestion} from './selection/questionFilters.js';

/** Returns the latest practice pack without its retired questions. `version` is 0 before the first is published. */
export async function getPracticeQuestions(
  queryable: Queryable,
  locale: Locale,
): Promise<{version: number; questions: RenderedQuestion[]}> {
  const [pack] = await queryable
    .select({version: max(practicePacks.version)})
    .from(practicePacks);
  const rows = await queryable
    .select({id: questions.id})
    .from(questions)
    .where(and(questions.isInPracticePack, isActiveQuestion))
    .orderBy(questions.id);
  return {
    version: pack?.version ?? 0,
    questions: await renderQuestions(
      queryable,
      rows.map(({id}) => id),
      locale,
    ),
  };
}
