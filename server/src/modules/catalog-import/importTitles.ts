import {compact} from 'es-toolkit';
import type {ImportContext} from './importContext.js';
import {importInBatches, type ImportResult} from './importInBatches.js';
import {mapMovie} from './mappers/mapMovie.js';
import {mapSeries} from './mappers/mapSeries.js';
import type {TitleRecord} from './mappers/titleRecord.js';
import {markTitlesDeleted} from './storage/markTitlesDeleted.js';
import {runCatalogTransaction} from './storage/runCatalogTransaction.js';
import {saveTitles} from './storage/saveTitles.js';
import type {TmdbClient} from './tmdb/createTmdbClient.js';
import {fetchEpisodes, fetchMovie, fetchSeries} from './tmdb/fetchTitle.js';
import {parseTitleId} from './tmdb/titleIds.js';
import type {TmdbTitle} from './tmdb/titleSchemas.js';

/** Inserts or refreshes titles. One that TMDB deleted or reclassified as adult is marked deleted. */
export function importTitles(
  {database, clock, logger, tmdb}: ImportContext,
  titleIds: string[],
  reportProgress?: (titleCount: number) => void,
): Promise<ImportResult> {
  return importInBatches(logger, {
    recordType: 'title',
    ids: titleIds,
    reportProgress,
    fetchRecord: async titleId => {
      const record = await fetchTitleRecord(tmdb, titleId);
      if (record && record.title.id !== titleId) {
        throw new Error(
          `expected title ${titleId}, received ${record.title.id}`,
        );
      }
      return record;
    },
    saveRecords: recordsById =>
      runCatalogTransaction(database, async transaction => {
        const now = clock.getCurrentTime();
        const deletedIds = [...recordsById.keys()].filter(
          id => !recordsById.get(id),
        );
        await saveTitles(transaction, compact([...recordsById.values()]), now);
        await markTitlesDeleted(transaction, deletedIds, now);
      }),
  });
}

async function fetchTitleRecord(
  tmdb: TmdbClient,
  titleId: string,
): Promise<TitleRecord | null> {
  const {type, tmdbId} = parseTitleId(titleId);
  if (type === 'movie') {
    const movie = await fetchMovie(tmdb, tmdbId);
    return movie && !isAdult(movie) ? mapMovie(movie) : null;
  }
  const series = await fetchSeries(tmdb, tmdbId);
  return series && !isAdult(series)
    ? mapSeries(series, await fetchEpisodes(tmdb, series))
    : null;
}

function isAdult({adult, softcore}: TmdbTitle): boolean {
  return adult === true || softcore === true;
}
