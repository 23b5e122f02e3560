import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {seasons, titles} from '../../../db/schema/catalog.js';
import {ApiError} from '../../../http/apiError.js';
import {NOT_FOUND} from '../../../http/commonErrors.js';
import type {RequestContext} from '../../../http/defineRoute.js';
import {memoizePerDatabase} from '../../../db/memoizePerDatabase.js';
import type {Season} from './schemas.js';
import {isTitleVisible} from './titleVisibility.js';

const getSeasonQuery = memoizePerDatabase(database =>
  database
    .select(getTableColumns(seasons))
    .from(seasons)
    .innerJoin(titles, eq(titles.id, seasons.titleId))
    .where(
      and(
        eq(seasons.titleId, sql.placeholder('titleId')),
        eq(seasons.seasonNumber, sql.placeholder('seasonNumber')),
        isTitleVisible,
      ),
    )
    .prepare('get_season'),
);

export async function getSeason(
  {database, locale, userId}: RequestContext,
  titleId: string,
  seasonNumber: number,
): Promise<Season> {
  const [season] = await getSeasonQuery(database).execute({
    titleId,
    seasonNumber,
    userId,
  });
  if (!season) {
    throw new ApiError(
      NOT_FOUND,
      `title "${titleId}" has no season ${seasonNumber}`,
    );
  }
  return {
    seasonNumber,
    airDate: season.airDate,
    episodeCount: season.episodeCount,
    episodes: season.episodes.map(episode => ({
      ...episode,
      name: episode.name?.[locale] || null,
      synopsis: episode.synopsis?.[locale] || null,
    })),
  };
}
