import {intersection, orderBy} from 'es-toolkit';
import type {EpisodeTranslation} from '../tmdb/fetchTitle.js';
import type {TmdbCredits, TmdbSeries} from '../tmdb/titleSchemas.js';
import {mapCredits} from './mapCredits.js';
import {mapSeasons} from './mapSeasons.js';
import {mapSharedFields} from './mapSharedFields.js';
import type {TitleRecord} from './titleRecord.js';

const DRAMA_COUNTRY_CODES = ['KR', 'JP', 'CN', 'TW', 'TH'];
/** Animation, documentary, news, reality and talk show. */
const NON_DRAMA_GENRE_IDS = [16, 99, 10763, 10764, 10767];
const SCRIPTED_SERIES_TYPES = ['Scripted', 'Miniseries'];

export function mapSeries(
  series: TmdbSeries,
  episodes: EpisodeTranslation[],
): TitleRecord {
  const record = mapSharedFields(series, {
    type: 'series',
    name: series.name,
    originalName: series.original_name,
    releaseDate: series.first_air_date,
    ageRatings: (series.content_ratings?.results ?? [])
      .filter(country => country.iso_3166_1 === 'BR')
      .map(country => country.rating),
    alternativeTitles: series.alternative_titles?.results ?? [],
  });
  const seasons = mapSeasons(series, episodes);
  const credits = flattenAggregateCredits(series) ?? series.credits;
  const creators = series.created_by.map(person => ({
    ...person,
    job: 'Creator',
  }));
  return {
    ...record,
    title: {
      ...record.title,
      isDrama: isDrama(series, record.title),
      releaseDateBR: series.first_air_date,
      runtimeMinutes:
        series.episode_run_time[0] ??
        series.last_episode_to_air?.runtime ??
        null,
      seasonCount:
        seasons.filter(season => season.seasonNumber > 0).length || null,
    },
    seasons,
    credits: credits
      ? mapCredits({cast: credits.cast, crew: [...creators, ...credits.crew]})
      : null,
  };
}

function isDrama(
  {type}: TmdbSeries,
  {countryCodes, genreIds}: TitleRecord['title'],
): boolean {
  return (
    (type === null || SCRIPTED_SERIES_TYPES.includes(type)) &&
    intersection(countryCodes, DRAMA_COUNTRY_CODES).length > 0 &&
    intersection(genreIds, NON_DRAMA_GENRE_IDS).length === 0
  );
}

/** `aggregate_credits` covers every season; `credits` covers only the latest. */
function flattenAggregateCredits({
  aggregate_credits: credits,
}: TmdbSeries): TmdbCredits | undefined {
  return (
    credits && {
      cast: credits.cast.map(member => ({
        character: member.roles[0]?.character ?? null,
        ...member,
      })),
      crew: orderBy(credits.crew, ['total_episode_count'], ['desc']).flatMap(
        member => member.jobs.map(({job}) => ({job, ...member})),
      ),
    }
  );
}
