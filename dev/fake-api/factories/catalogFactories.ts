import type {
  StreamingService,
  TitleSummary,
} from '@/services/api/generated/api';

export const NETFLIX: StreamingService = {
  id: 'netflix',
  name: 'Netflix',
  nameGender: 'feminine',
  logoPath: '/netflix.png',
};
export const GLOBOPLAY: StreamingService = {
  id: 'globoplay',
  name: 'Globoplay',
  nameGender: 'masculine',
  logoPath: '/globoplay.png',
};

export function createTitleSummary(
  overrides: Partial<TitleSummary> = {},
): TitleSummary {
  return {
    id: 'movie:603',
    type: 'movie',
    isDrama: false,
    name: 'Matrix',
    year: 1999,
    releaseDateBR: null,
    runtimeMinutes: 136,
    posterPath: '/poster.jpg',
    backdropPath: '/backdrop.jpg',
    ...overrides,
  };
}
