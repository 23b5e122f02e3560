import type {TitleRow} from '../../../db/schema/catalog.js';

export type TitleType = TitleRow['type'];

/** The first segment of TMDB's paths. */
export const TMDB_MEDIA_TYPES = {movie: 'movie', series: 'tv'} as const;

export function formatTitleId(type: TitleType, tmdbId: number): string {
  return `${type}:${tmdbId}`;
}

export function parseTitleId(titleId: string): {
  type: TitleType;
  tmdbId: number;
} {
  const [type, tmdbId] = titleId.split(':');
  return {type: type === 'movie' ? 'movie' : 'series', tmdbId: Number(tmdbId)};
}

/** `series:1396` gives `tv/1396`. */
export function getTitlePath(titleId: string): string {
  const {type, tmdbId} = parseTitleId(titleId);
  return `${TMDB_MEDIA_TYPES[type]}/${tmdbId}`;
}
