import {range} from 'es-toolkit';
import type {Locale} from '../../src/i18n/locale.js';
import {getBackdropPath} from '../artwork/artworkPaths.js';
import type {SampleTitle} from '../sample-catalog/sampleSchemas.js';

const PLACEHOLDER_NAMES = {pt: 'Episódio', en: 'Episode', es: 'Episodio'};
const ARTWORK_VARIANTS_PER_SEASON = 1000;

export function createSeasonBody(
  series: SampleTitle,
  season: SampleTitle['seasons'][number],
  locale: Locale,
): object {
  const firstVariantIndex =
    (season.seasonNumber + 1) * ARTWORK_VARIANTS_PER_SEASON;
  return {
    season_number: season.seasonNumber,
    air_date: season.airDate,
    episodes: range(season.episodeCount).map(index => ({
      episode_number: index + 1,
      name:
        season.episodes[index]?.name[locale] ??
        `${PLACEHOLDER_NAMES[locale]} ${index + 1}`,
      overview: season.episodes[index]?.synopsis?.[locale] ?? '',
      // The sample data dates only each season's premiere.
      air_date: index === 0 ? season.airDate : null,
      runtime: series.runtimeMinutes,
      still_path: getBackdropPath(series.id, firstVariantIndex + index),
    })),
  };
}
