import type {Season, TitleDetails} from '@/services/api/generated/api';
import {createTitleSummary} from './catalogFactories';

export function createTitleDetails(
  overrides: Partial<TitleDetails> = {},
): TitleDetails {
  return {
    ...createTitleSummary(),
    originalName: overrides.name ?? 'The Matrix',
    synopsis: 'Um hacker descobre que o mundo é uma simulação.',
    genres: [{id: 878, name: 'Ficção científica'}],
    countries: [{code: 'US', name: 'Estados Unidos'}],
    ageRating: null,
    seasonCount: null,
    seasons: [],
    offers: {subscription: [], rent: [], buy: []},
    cast: [],
    crew: [],
    videos: [],
    trivia: [],
    awards: [],
    sourceMaterials: [],
    franchise: null,
    galleryPaths: [],
    recommendations: [],
    ratingAggregate: {count: 0, sum: 0},
    viewer: {favorite: false, watched: false, rating: null},
    questionCount: 12,
    ...overrides,
  };
}

export function createSeason(seasonNumber: number, episodeCount = 8): Season {
  return {
    seasonNumber,
    airDate: '2008-01-20',
    episodeCount,
    episodes: Array.from({length: episodeCount}, (_, index) => ({
      episodeNumber: index + 1,
      name: `Capítulo ${seasonNumber}x${index + 1}`,
      synopsis: null,
      airDate: '2008-01-20',
      runtimeMinutes: 47,
      stillPath: null,
    })),
  };
}
