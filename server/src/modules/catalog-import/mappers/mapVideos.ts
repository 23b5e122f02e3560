import {groupBy, sortBy, uniqBy} from 'es-toolkit';
import type {Video} from '../../catalog/catalogTypes.js';
import type {TmdbTitle} from '../tmdb/titleSchemas.js';

const MAX_VIDEOS_PER_LANGUAGE = 6;

/** In display order. */
const VIDEO_TYPES: Record<string, Video['type']> = {
  Trailer: 'trailer',
  Teaser: 'teaser',
  Clip: 'clip',
  'Behind the Scenes': 'behindTheScenes',
  Featurette: 'behindTheScenes',
};

export function mapVideos(source: TmdbTitle): Video[] {
  const candidates = sortBy(
    uniqBy(source.videos?.results ?? [], video => video.key),
    [video => (video.official ? 0 : 1)],
  );
  const videos = Object.entries(VIDEO_TYPES).flatMap(([tmdbType, type]) =>
    candidates
      .filter(video => video.type === tmdbType)
      .map(video => ({
        youtubeKey: video.key,
        name: video.name,
        type,
        language: video.iso_639_1,
      })),
  );
  const keptVideos = Object.values(
    groupBy(videos, video => video.language),
  ).flatMap(group => group.slice(0, MAX_VIDEOS_PER_LANGUAGE));
  return videos.filter(video => keptVideos.includes(video));
}
