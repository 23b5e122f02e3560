import {sql} from 'drizzle-orm';
import type {RequestContext} from '../../http/defineRoute.js';
import {cacheCatalogReader} from '../catalog/catalogCache.js';
import {toGenres} from '../catalog/genres.js';
import {buildCountQuery, countQuestions} from './countQuestions.js';
import type {QuizScopes} from './schemas.js';
import {buildPoolQuery, isActiveFact} from './selection/questionFilters.js';

type PoolCount = {type: 'genre' | 'decade'; id: number; questionCount: number};

const poolCountsQuery = sql`
  SELECT split_part(key, ':', 1) AS type, split_part(key, ':', 2)::int AS id,
    (${buildCountQuery({titleIdQuery: buildPoolQuery(sql`question_pools.key`), condition: isActiveFact})})
  FROM question_pools
  WHERE key LIKE '%:%'
  ORDER BY id DESC`;

/** Lists the genres by name and the decades from the latest, omitting those without questions. */
const getSharedScopes = cacheCatalogReader(async ({database, locale}) => {
  const {rows} = await database.execute<PoolCount>(poolCountsQuery);
  const pools = rows.filter(({questionCount}) => questionCount > 0);
  return {
    genres: pools
      .filter(({type}) => type === 'genre')
      .flatMap(({id, questionCount}) =>
        toGenres([id], locale).map(({name}) => ({
          genreId: id,
          name,
          questionCount,
        })),
      )
      .sort((first, second) => first.name.localeCompare(second.name, locale)),
    decades: pools
      .filter(({type}) => type === 'decade')
      .map(({id, questionCount}) => ({decade: id, questionCount})),
  };
});

export async function getQuizScopes(
  context: RequestContext,
): Promise<QuizScopes> {
  const [sharedScopes, watchedQuestionCount] = await Promise.all([
    getSharedScopes(context),
    countQuestions(context.database, {watched: true}, context.userId),
  ]);
  return {...sharedScopes, watchedQuestionCount};
}
