import {eq, inArray} from 'drizzle-orm';
import {keyBy, uniqBy} from 'es-toolkit';
import {titleDetails, titles} from '../../db/schema/catalog.js';
import type {CatalogContext} from '../catalog/catalogCache.js';
import {toGenres} from '../catalog/genres.js';
import {sortVideos} from '../catalog/sortVideos.js';
import type {TitleSummary} from '../catalog/titleSummary.js';
import type {Trailer} from './schemas.js';

const TRAILER_COUNT = 6;

/** Returns the first `candidates` that have a trailer, preferring one in the user's language. */
export async function listTrailers(
  {database, locale}: CatalogContext,
  candidates: TitleSummary[],
): Promise<Trailer[]> {
  const titleIds = candidates.map(title => title.id);
  const rows = await database
    .select({
      id: titles.id,
      genreIds: titles.genreIds,
      videos: titleDetails.videos,
    })
    .from(titles)
    .innerJoin(titleDetails, eq(titleDetails.titleId, titles.id))
    .where(inArray(titles.id, titleIds));
  const rowsById = keyBy(rows, row => row.id);
  return uniqBy(candidates, title => title.id)
    .flatMap(title => {
      const {genreIds = [], videos = []} = rowsById[title.id] ?? {};
      const trailer = sortVideos(videos, locale).find(
        video => video.type === 'trailer',
      );
      return trailer
        ? {
            title,
            genres: toGenres(genreIds, locale),
            youtubeKey: trailer.youtubeKey,
          }
        : [];
    })
    .slice(0, TRAILER_COUNT);
}
