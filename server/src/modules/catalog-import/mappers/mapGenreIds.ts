import {uniq} from 'es-toolkit';
import {GENRE_NAMES} from '../../catalog/genres.js';

const MOVIE_GENRE_IDS_BY_SERIES_GENRE_ID: Record<number, number[]> = {
  10759: [28, 12], // Action & Adventure
  10762: [10751], // Kids
  10765: [878, 14], // Sci-Fi & Fantasy
  10768: [10752], // War & Politics
};

export function mapGenreIds(genres: {id: number}[]): number[] {
  const genreIds = genres.flatMap(
    ({id}) => MOVIE_GENRE_IDS_BY_SERIES_GENRE_ID[id] ?? id,
  );
  return uniq(genreIds).filter(id => GENRE_NAMES.has(id));
}
