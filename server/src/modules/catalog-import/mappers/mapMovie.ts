import {compact} from 'es-toolkit';
import type {IsoDate} from '../../../time/brazilDate.js';
import type {TmdbMovie, TmdbRelease} from '../tmdb/titleSchemas.js';
import {mapCredits} from './mapCredits.js';
import {mapFranchise} from './mapFranchise.js';
import {mapSharedFields} from './mapSharedFields.js';
import type {TitleRecord} from './titleRecord.js';

// TMDB's release types; 1 is a festival premiere and 5 a physical release.
const THEATRICAL_RELEASE_TYPES = [2, 3];
const DIGITAL_AND_TV_RELEASE_TYPES = [4, 6];

export function mapMovie(movie: TmdbMovie): TitleRecord {
  const brazilianReleases = (movie.release_dates?.results ?? [])
    .filter(country => country.iso_3166_1 === 'BR')
    .flatMap(country => country.release_dates);
  const franchise = movie.belongs_to_collection
    ? mapFranchise(movie.belongs_to_collection)
    : null;
  const record = mapSharedFields(movie, {
    type: 'movie',
    name: movie.title,
    originalName: movie.original_title,
    releaseDate: movie.release_date,
    ageRatings: brazilianReleases.map(release => release.certification),
    alternativeTitles: movie.alternative_titles?.titles ?? [],
  });
  return {
    ...record,
    title: {
      ...record.title,
      releaseDateBR:
        findEarliestDate(brazilianReleases, THEATRICAL_RELEASE_TYPES) ??
        findEarliestDate(brazilianReleases, DIGITAL_AND_TV_RELEASE_TYPES),
      runtimeMinutes: movie.runtime,
      franchiseId: franchise?.id ?? null,
      imdbId: movie.imdb_id ?? record.title.imdbId,
    },
    details: {...record.details, budget: movie.budget, revenue: movie.revenue},
    franchise,
    credits: movie.credits ? mapCredits(movie.credits) : null,
  };
}

function findEarliestDate(
  releases: TmdbRelease[],
  releaseTypes: number[],
): IsoDate | null {
  const dates = releases
    .filter(release => releaseTypes.includes(release.type))
    .map(release => release.release_date);
  return compact(dates).sort()[0] ?? null;
}
