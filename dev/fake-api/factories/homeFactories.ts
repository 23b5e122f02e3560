import type {
  AppNotification,
  Home,
  Story,
  Trailer,
} from '@/services/api/generated/api';
import {createTitleSummary} from './catalogFactories';
import {createDailyQuiz, createProgress} from './quizFactories';

/** Its catalog sections are empty, because every signed-in test renders Home. */
export function createHome(overrides: Partial<Home> = {}): Home {
  return {
    date: '2027-01-13',
    trailers: [],
    weekReleases: [],
    todayReleases: [],
    trending: [],
    birthdays: [],
    streamingServices: [],
    stories: [],
    progress: createProgress(),
    dailyQuiz: createDailyQuiz(),
    unfinishedMatch: null,
    lastTitle: null,
    unreadNotificationCount: 0,
    ...overrides,
  };
}

export function createTrailer(movieNumber: number): Trailer {
  return {
    title: createTitleSummary({
      id: `movie:${movieNumber}`,
      name: `Filme ${movieNumber}`,
    }),
    genres: [{id: 12, name: 'Aventura'}],
    youtubeKey: `key${movieNumber}`,
  };
}

export function createStory(overrides: Partial<Story> = {}): Story {
  return {
    id: 'story-1',
    title: 'Como nasceu o bullet time',
    summary: 'Cento e vinte câmeras para um único plano.',
    coverPath: '/cover.jpg',
    readingMinutes: 4,
    publishedAt: '2027-01-10T12:00:00.000Z',
    body: 'Tudo começou com [o filme de 1999](title:movie:603).',
    titles: [createTitleSummary()],
    ...overrides,
  };
}

export function createNotification(
  overrides: Partial<AppNotification> = {},
): AppNotification {
  return {
    id: 'notification-1',
    type: 'availability',
    heading: 'Matrix chegou ao streaming',
    body: 'Já dá para assistir na Netflix.',
    titleId: 'movie:603',
    posterPath: '/poster.jpg',
    createdAt: '2027-01-10T12:00:00.000Z',
    isRead: false,
    ...overrides,
  };
}
