import {range} from 'es-toolkit';
import type {Locale} from '../../src/i18n/locale.js';
import {parseTitleId} from '../../src/modules/catalog-import/tmdb/titleIds.js';
import {getBackdropPath, getPosterPath} from '../artwork/artworkPaths.js';
import type {
  SampleFranchise,
  SampleTitle,
} from '../sample-catalog/sampleSchemas.js';
import type {PeopleByName} from './collectPeople.js';
import {createSeasonBody} from './createSeasonBody.js';
import {createTranslations} from './createTranslations.js';
import {createWatchProvidersBody} from './createWatchProvidersBody.js';

const GALLERY_IMAGE_COUNT = 5;
const THEATRICAL_RELEASE_TYPE = 3;
const NAME_KEYS = {movie: 'title', series: 'name'};

export interface TmdbResource {
  body: object;
  /** The keys that `append_to_response` can request. */
  appendable: Record<string, object>;
}

export interface TitleResourceOptions {
  locale: Locale;
  peopleByName: PeopleByName;
  franchises: SampleFranchise[];
}

export function createTitleResource(
  title: SampleTitle,
  options: TitleResourceOptions,
): TmdbResource {
  const {type, tmdbId} = parseTitleId(title.id);
  const nameKey = NAME_KEYS[type];
  const {body, appendable} =
    type === 'movie'
      ? createMovieFields(title, options)
      : createSeriesFields(title, options);
  const trailer = {
    site: 'YouTube',
    key: title.youtubeTrailerKey,
    name: 'Trailer',
    type: 'Trailer',
    official: true,
    iso_639_1: 'pt',
  };
  return {
    body: {
      id: tmdbId,
      adult: false,
      [nameKey]: title.name[options.locale],
      [`original_${nameKey}`]: title.originalName,
      original_language: title.originalLanguage,
      overview: title.synopsis[options.locale],
      genres: title.genreIds.map(id => ({id})),
      origin_country: title.countryCodes,
      poster_path: getPosterPath(title.id),
      backdrop_path: getBackdropPath(title.id, 0),
      popularity: title.popularity,
      vote_count: title.voteCount,
      ...body,
    },
    appendable: {
      translations: createTitleTranslations(title),
      videos: {results: trailer.key ? [trailer] : []},
      images: {
        backdrops: range(1, GALLERY_IMAGE_COUNT + 1).map(index => ({
          file_path: getBackdropPath(title.id, index),
        })),
      },
      external_ids: {imdb_id: title.imdbId ?? null},
      'watch/providers': createWatchProvidersBody(title),
      ...appendable,
    },
  };
}

export function createTitleTranslations(title: SampleTitle): {
  translations: object[];
} {
  return createTranslations(locale => ({
    [NAME_KEYS[parseTitleId(title.id).type]]: title.name[locale],
    overview: title.synopsis[locale],
  }));
}

function createMovieFields(
  movie: SampleTitle,
  {locale, peopleByName, franchises}: TitleResourceOptions,
): TmdbResource {
  const franchise = franchises.find(({id}) => id === movie.franchiseId);
  const crew = [
    ...movie.directors.map(({name}) => ({name, job: 'Director'})),
    ...movie.crew,
  ];
  const brazilianRelease = {
    type: THEATRICAL_RELEASE_TYPE,
    certification: movie.ageRating,
    release_date: movie.releaseDateBR
      ? `${movie.releaseDateBR}T00:00:00.000Z`
      : '',
  };
  return {
    body: {
      release_date: movie.releaseDate ?? '',
      runtime: movie.runtimeMinutes,
      budget: movie.budget ?? 0,
      revenue: movie.revenue ?? 0,
      belongs_to_collection: franchise
        ? {id: franchise.id, name: franchise.name[locale]}
        : null,
    },
    appendable: {
      credits: {
        cast: movie.cast.map(({name, character}, order) => ({
          ...peopleByName.get(name),
          character,
          order,
        })),
        crew: crew.map(({name, job}) => ({...peopleByName.get(name), job})),
      },
      release_dates: {
        results: [{iso_3166_1: 'BR', release_dates: [brazilianRelease]}],
      },
    },
  };
}

function createSeriesFields(
  series: SampleTitle,
  {locale, peopleByName}: TitleResourceOptions,
): TmdbResource {
  return {
    body: {
      type: 'Scripted',
      first_air_date: series.releaseDate ?? '',
      episode_run_time: [series.runtimeMinutes],
      created_by: series.directors.map(({name}) => peopleByName.get(name)),
      seasons: series.seasons.map(season => ({
        season_number: season.seasonNumber,
        air_date: season.airDate,
        episode_count: season.episodeCount,
      })),
    },
    appendable: {
      aggregate_credits: {
        cast: series.cast.map(({name, character}, order) => ({
          ...peopleByName.get(name),
          roles: [{character}],
          order,
        })),
        crew: series.crew.map(({name, job}) => ({
          ...peopleByName.get(name),
          jobs: [{job}],
        })),
      },
      content_ratings: {
        results: [{iso_3166_1: 'BR', rating: series.ageRating}],
      },
      ...Object.fromEntries(
        series.seasons.map(season => [
          `season/${season.seasonNumber}`,
          createSeasonBody(series, season, locale),
        ]),
      ),
    },
  };
}
