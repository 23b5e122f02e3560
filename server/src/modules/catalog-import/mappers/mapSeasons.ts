import {groupBy, uniqBy} from 'es-toolkit';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {Episode} from '../../catalog/catalogTypes.js';
import type {EpisodeTranslation} from '../tmdb/fetchTitle.js';
import type {TmdbSeries} from '../tmdb/titleSchemas.js';
import {resolveOptionalText} from './resolveText.js';
import type {SeasonRecord} from './titleRecord.js';

/** TMDB's name for an episode that has none in the requested language. */
const PLACEHOLDER_NAME_PATTERN = /^(episode|epis[oó]dio) \d+$/i;

export function mapSeasons(
  series: TmdbSeries,
  translations: EpisodeTranslation[],
): SeasonRecord[] {
  const translationsBySeason = groupBy(
    translations,
    episode => episode.seasonNumber,
  );
  return uniqBy(series.seasons, season => season.season_number).map(season => {
    const episodes = mapEpisodes(
      translationsBySeason[season.season_number] ?? [],
    );
    return {
      seasonNumber: season.season_number,
      airDate: season.air_date,
      episodeCount: episodes.length || (season.episode_count ?? 0),
      episodes,
    };
  });
}

function mapEpisodes(seasonTranslations: EpisodeTranslation[]): Episode[] {
  const translationsByEpisode = groupBy(
    seasonTranslations,
    episode => episode.episode_number,
  );
  return uniqBy(seasonTranslations, episode => episode.episode_number).map(
    episode => {
      const translations = translationsByEpisode[episode.episode_number] ?? [];
      return {
        episodeNumber: episode.episode_number,
        name: resolveEpisodeText(
          translations.filter(
            ({name}) => !PLACEHOLDER_NAME_PATTERN.test(name ?? ''),
          ),
          'name',
        ),
        synopsis: resolveEpisodeText(translations, 'overview'),
        airDate: episode.air_date,
        runtimeMinutes: episode.runtime,
        stillPath: episode.still_path,
      };
    },
  );
}

function resolveEpisodeText(
  translations: EpisodeTranslation[],
  field: 'name' | 'overview',
): LocalizedText | null {
  return resolveOptionalText(
    Object.fromEntries(
      translations.map(episode => [episode.languageTag, episode[field]]),
    ),
  );
}
