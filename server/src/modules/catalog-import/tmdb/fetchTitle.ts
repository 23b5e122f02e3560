import {chunk} from 'es-toolkit';
import {z} from 'zod';
import type {TmdbClient} from './createTmdbClient.js';
import {seasonSchema, type TmdbEpisode} from './resourceSchemas.js';
import {
  movieSchema,
  seriesSchema,
  type TmdbMovie,
  type TmdbSeries,
} from './titleSchemas.js';

const MAX_APPENDED_KEYS = 20;
const SHARED_APPENDED_KEYS =
  'translations,alternative_titles,watch/providers,videos,images,external_ids';
const LANGUAGE_PARAMS = {
  language: 'pt-BR',
  include_image_language: 'pt,en,es,null',
  include_video_language: 'pt,en,es',
};

const appendedSeasonsSchema = z.record(z.string(), z.unknown());

/** One episode in one language. */
export interface EpisodeTranslation extends TmdbEpisode {
  seasonNumber: number;
  languageTag: string;
}

export function fetchMovie(
  tmdb: TmdbClient,
  tmdbId: number,
): Promise<TmdbMovie | null> {
  return tmdb.fetchResource(`movie/${tmdbId}`, movieSchema, {
    ...LANGUAGE_PARAMS,
    append_to_response: `credits,release_dates,${SHARED_APPENDED_KEYS}`,
  });
}

export function fetchSeries(
  tmdb: TmdbClient,
  tmdbId: number,
): Promise<TmdbSeries | null> {
  return tmdb.fetchResource(`tv/${tmdbId}`, seriesSchema, {
    ...LANGUAGE_PARAMS,
    append_to_response: `aggregate_credits,content_ratings,${SHARED_APPENDED_KEYS}`,
  });
}

/** A season has no translations of its episodes, so each language costs a request. */
export async function fetchEpisodes(
  tmdb: TmdbClient,
  series: TmdbSeries,
): Promise<EpisodeTranslation[]> {
  const spanishTags = series.translations
    .filter(({iso_639_1}) => iso_639_1 === 'es')
    .map(({iso_3166_1}) => `es-${iso_3166_1}`)
    .filter(languageTag => ['es-MX', 'es-ES'].includes(languageTag));
  const seasonNumberBatches = chunk(
    series.seasons.map(season => season.season_number),
    MAX_APPENDED_KEYS,
  );
  const episodeLists = await Promise.all(
    ['pt-BR', 'en-US', ...spanishTags].flatMap(languageTag =>
      seasonNumberBatches.map(seasonNumbers =>
        fetchSeasons(tmdb, series.id, seasonNumbers, languageTag),
      ),
    ),
  );
  return episodeLists.flat();
}

async function fetchSeasons(
  tmdb: TmdbClient,
  tmdbId: number,
  seasonNumbers: number[],
  languageTag: string,
): Promise<EpisodeTranslation[]> {
  const body = await tmdb.fetchResource(`tv/${tmdbId}`, appendedSeasonsSchema, {
    language: languageTag,
    append_to_response: seasonNumbers
      .map(seasonNumber => `season/${seasonNumber}`)
      .join(','),
  });
  return seasonNumbers.flatMap(seasonNumber =>
    seasonSchema
      .parse(body?.[`season/${seasonNumber}`] ?? {})
      .episodes.map(episode => ({seasonNumber, languageTag, ...episode})),
  );
}
