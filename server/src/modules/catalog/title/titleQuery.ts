import {and, eq, sql} from 'drizzle-orm';
import {
  credits,
  franchises,
  offers,
  seasons,
  titleDetails,
  titleFacts,
  titles,
} from '../../../db/schema/catalog.js';
import {editorTrivia} from '../../../db/schema/editorial.js';
import {
  interactions,
  ratings,
  titleRatingAggregates,
} from '../../../db/schema/library.js';
import {memoizePerDatabase} from '../../../db/memoizePerDatabase.js';
import {personSummaryColumns} from '../personSummary.js';
import {selectJsonArray} from '../../../db/selectJsonArray.js';
import {streamingServiceColumns} from '../streamingServiceSummary.js';
import {titleSummaryColumns} from '../titleSummary.js';
import {
  directorTitles,
  franchiseTitles,
  genreTitles,
} from './relatedTitleSubqueries.js';
import {isTitleVisible} from './titleVisibility.js';

const MAX_CAST_COUNT = 30;

const titleId = sql.placeholder('titleId');
const userId = sql.placeholder('userId');

const titleLists = {
  seasons: selectJsonArray(
    {
      seasonNumber: seasons.seasonNumber,
      airDate: seasons.airDate,
      episodeCount: seasons.episodeCount,
    },
    sql`FROM seasons WHERE seasons.title_id = titles.id
      ORDER BY seasons.season_number = 0, seasons.season_number`,
  ),
  offers: selectJsonArray(
    {...streamingServiceColumns, type: offers.type},
    sql`FROM offers JOIN streaming_services ON streaming_services.id = offers.streaming_service_id
      WHERE offers.title_id = titles.id
      ORDER BY streaming_services.display_priority, streaming_services.id`,
  ),
  cast: selectJsonArray(
    {...personSummaryColumns, character: credits.character},
    sql`FROM credits JOIN people ON people.id = credits.person_id
      WHERE credits.title_id = titles.id AND credits.role = 'cast'
      ORDER BY credits.billing_order, people.id LIMIT ${MAX_CAST_COUNT}`,
  ),
  crew: selectJsonArray(
    {...personSummaryColumns, role: credits.role},
    sql`FROM credits JOIN people ON people.id = credits.person_id
      WHERE credits.title_id = titles.id AND credits.role <> 'cast'
      ORDER BY credits.billing_order, people.id`,
  ),
  editorTrivia: selectJsonArray(
    {pt: editorTrivia.textPt, en: editorTrivia.textEn, es: editorTrivia.textEs},
    sql`FROM editor_trivia WHERE editor_trivia.title_id = titles.id ORDER BY editor_trivia.id`,
  ),
  franchiseTitles,
  directorTitles,
  genreTitles,
};

/** Reads a title's whole page in one round trip. */
export const getTitleQuery = memoizePerDatabase(database =>
  database
    .select({
      summary: titleSummaryColumns,
      originalName: titles.originalName,
      genreIds: titles.genreIds,
      countryCodes: titles.countryCodes,
      seasonCount: titles.seasonCount,
      details: titleDetails,
      facts: titleFacts,
      franchise: franchises,
      ratingAggregate: {
        count: titleRatingAggregates.count,
        sum: titleRatingAggregates.sum,
      },
      interaction: {
        favorite: interactions.favorite,
        watched: interactions.watched,
      },
      rating: ratings,
      ...titleLists,
    })
    .from(titles)
    .leftJoin(titleDetails, eq(titleDetails.titleId, titles.id))
    .leftJoin(titleFacts, eq(titleFacts.titleId, titles.id))
    .leftJoin(franchises, eq(franchises.id, titles.franchiseId))
    .leftJoin(
      titleRatingAggregates,
      eq(titleRatingAggregates.titleId, titles.id),
    )
    .leftJoin(
      interactions,
      and(eq(interactions.userId, userId), eq(interactions.titleId, titles.id)),
    )
    .leftJoin(
      ratings,
      and(eq(ratings.userId, userId), eq(ratings.titleId, titles.id)),
    )
    .where(and(eq(titles.id, titleId), isTitleVisible))
    .prepare('get_title_details'),
);

export type TitleRecord = Awaited<
  ReturnType<ReturnType<typeof getTitleQuery>['execute']>
>[number];
