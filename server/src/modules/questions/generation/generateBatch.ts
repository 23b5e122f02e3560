import {setImmediate} from 'node:timers/promises';
import {and, not, or} from 'drizzle-orm';
import {compact, differenceBy, isEqual, once, sortBy, uniq} from 'es-toolkit';
import {equalsAny} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {titles} from '../../../db/schema/catalog.js';
import {parseIsoDate, type IsoDate} from '../../../time/brazilDate.js';
import {buildTitleQuestions} from './buildTitleQuestions.js';
import {findSimilarTitles} from './findSimilarTitles.js';
import {loadTitleFacts, type TitleFacts} from './loadTitleFacts.js';
import {
  loadStoredQuestions,
  upsertQuestions,
  type GeneratedQuestion,
} from './questionStore.js';
import {isSameFranchise} from './templates/titleRelations.js';

/** Updates the questions of `batch`, with new distractors from `nearbyTitles`, and returns the count of rows written. */
export async function generateBatch(
  queryable: Queryable,
  batch: TitleFacts[],
  nearbyTitles: TitleFacts[],
  today: IsoDate,
): Promise<number> {
  const stored = await loadStoredQuestions(
    queryable,
    batch.map(({id}) => id),
  );
  const optionTitleIds = uniq(
    stored.flatMap(({options}) => options.map(({titleId}) => titleId)),
  );
  const referencedTitles = await loadTitleFacts(
    queryable,
    and(
      or(
        equalsAny(titles.id, optionTitleIds),
        equalsAny(
          titles.franchiseId,
          compact(batch.map(({franchiseId}) => franchiseId)),
        ),
      ),
      not(
        equalsAny(
          titles.id,
          nearbyTitles.map(({id}) => id),
        ),
      ),
    ),
    today,
  );
  const loadedTitles = [...referencedTitles, ...nearbyTitles];
  const titlesById = new Map(loadedTitles.map(title => [title.id, title]));
  const titlesInFranchises = sortBy(
    loadedTitles.filter(({franchiseId}) => franchiseId !== null),
    ['id'],
  );
  const storedById = new Map(stored.map(question => [question.id, question]));
  const currentYear = parseIsoDate(today).year;

  const generated: GeneratedQuestion[] = [];
  for (const title of batch) {
    const sources = {
      title,
      titlesById,
      getSimilarTitles: once(() => findSimilarTitles(title, nearbyTitles)),
      franchiseTitles: titlesInFranchises.filter(
        other => other.id !== title.id && isSameFranchise(title, other),
      ),
    };
    generated.push(...buildTitleQuestions(sources, storedById, currentYear));
    // The job shares its event loop with HTTP requests.
    await setImmediate();
  }

  const obsolete = differenceBy(stored, generated, ({id}) => id).map(
    question => ({...question, isObsolete: true}),
  );
  const changed = [...generated, ...obsolete].filter(
    question => !isEqual(question, storedById.get(question.id)),
  );
  await upsertQuestions(queryable, changed);
  return changed.length;
}
