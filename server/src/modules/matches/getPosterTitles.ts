import {and, inArray, isNotNull, notInArray, sql} from 'drizzle-orm';
import {titles} from '../../db/schema/catalog.js';
import {questions} from '../../db/schema/questions.js';
import {toBrazilDate} from '../../time/brazilDate.js';
import {cacheCatalogReader} from '../catalog/catalogCache.js';
import {titleSummaryColumns, toTitleSummary} from '../catalog/titleSummary.js';
import {buildPoolQuery} from '../questions/selection/questionFilters.js';
import {getDailyQuestionIds} from './getDailyQuestionIds.js';

const POSTER_COUNT = 2;
const CANDIDATE_COUNT = 100;

/** Returns well-known titles that change daily and that today's quiz does not ask about. */
export const getPosterTitles = cacheCatalogReader(
  async ({database, locale, now}) => {
    const date = toBrazilDate(now);
    const questionIds = (await getDailyQuestionIds(database, date)) ?? [];
    const quizTitleIds = database
      .select({titleId: questions.titleId})
      .from(questions)
      .where(inArray(questions.id, questionIds));
    const rows = await database
      .select(titleSummaryColumns)
      .from(titles)
      .where(
        and(
          sql`${titles.id} IN (${buildPoolQuery('unscoped')} LIMIT ${CANDIDATE_COUNT})`,
          notInArray(titles.id, quizTitleIds),
          isNotNull(titles.posterPath),
        ),
      )
      .orderBy(sql`md5(${titles.id} || ${date})`)
      .limit(POSTER_COUNT);
    return rows.map(row => toTitleSummary(row, locale));
  },
);
