import type {
  LibraryItem,
  Profile,
  Ranking,
  RankingEntry,
  Trophy,
  TrophyRoom,
} from '@/services/api/generated/api';
import {createTitleSummary} from './catalogFactories';
import {createProgress} from './quizFactories';

export function createRankedPlayer(
  position: number,
  overrides: Partial<RankingEntry> = {},
): RankingEntry {
  return {
    id: position,
    position,
    displayName: `jogador${position}`,
    points: 1000 - position * 10,
    isCurrentUser: false,
    ...overrides,
  };
}

export function createRanking(overrides: Partial<Ranking> = {}): Ranking {
  return {
    period: 'global',
    endsAt: null,
    items: [1, 2, 3, 4].map(position => createRankedPlayer(position)),
    nextCursor: null,
    currentUser: {
      ...createRankedPlayer(48, {isCurrentUser: true}),
      nextPosition: 47,
      pointsToNextPosition: 11,
    },
    ...overrides,
  };
}

export function createTrophy(overrides: Partial<Trophy> = {}): Trophy {
  return {
    id: 'matches:silver',
    category: 'volume',
    tier: 'silver',
    isSecret: false,
    name: 'Luz, câmera, ação',
    condition: 'Termine 25 partidas',
    icon: 'clapperboard',
    progress: {value: 21, threshold: 25},
    unlockedAt: null,
    ...overrides,
  };
}

export function createTrophyRoom(
  overrides: Partial<TrophyRoom> = {},
): TrophyRoom {
  return {
    unlockedCount: 87,
    totalCount: 255,
    tiers: [
      {tier: 'bronze', unlockedCount: 52, totalCount: 70},
      {tier: 'silver', unlockedCount: 24, totalCount: 65},
      {tier: 'gold', unlockedCount: 9, totalCount: 60},
      {tier: 'diamond', unlockedCount: 2, totalCount: 60},
    ],
    categories: [
      {category: 'volume', unlockedCount: 19, totalCount: 46},
      {category: 'performance', unlockedCount: 68, totalCount: 209},
    ],
    nearlyEarned: [],
    items: [createTrophy()],
    nextCursor: null,
    ...overrides,
  };
}

export function createLibraryItem(
  overrides: Partial<LibraryItem> = {},
): LibraryItem {
  return {
    title: createTitleSummary(),
    rating: {
      stars: 4,
      review: 'Envelheceu bem.',
      updatedAt: '2027-01-10T12:00:00.000Z',
    },
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  const title = createTitleSummary();
  const accuracy = {answerCount: 200, correctCount: 148, percent: 74};
  return {
    displayName: 'sessao.dupla',
    progress: createProgress(),
    accuracy,
    matchCount: 20,
    heatMap: {
      startDate: '2027-01-04',
      matchCounts: [0, 1, 0, 0, 4, 0, 0, 2, 0],
    },
    bestGenres: [{genre: {id: 27, name: 'Terror'}, accuracy}],
    ratings: {count: 21, recentItems: [{title, stars: 4}]},
    watched: {count: 142, recentItems: [{title, stars: null}]},
    favorites: {count: 31, recentItems: [{title, stars: null}]},
    trophyCount: 87,
    latestTrophies: [
      {
        id: 'streak:silver',
        name: 'Cadeira cativa',
        condition: 'Alcance uma sequência de 14 dias',
        tier: 'silver',
        icon: 'flame',
      },
    ],
    ...overrides,
  };
}
