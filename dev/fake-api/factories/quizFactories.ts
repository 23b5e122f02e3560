import type {
  DailyQuiz,
  PlayHub,
  PracticePack,
  PracticeQuestion,
  Progress,
  UnfinishedMatch,
} from '@/services/api/generated/api';
import {createTitleSummary} from './catalogFactories';

const HALF_DAY_MS = 12 * 60 * 60 * 1000;

export function createProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    xp: 7380,
    level: 23,
    rankName: 'Continuísta',
    levelStartXp: 7028,
    nextLevelXp: 7546,
    streakDays: 12,
    longestStreak: 21,
    lastStreakDate: '2027-01-13',
    isStreakAtRisk: false,
    recentStreakDates: ['2027-01-11', '2027-01-12', '2027-01-13'],
    ...overrides,
  };
}

export function createDailyQuiz(overrides: Partial<DailyQuiz> = {}): DailyQuiz {
  return {
    date: '2027-01-13',
    endsAt: new Date(Date.now() + HALF_DAY_MS).toISOString(),
    state: 'unplayed',
    matchId: null,
    questionCount: 10,
    answeredCount: 0,
    correctCount: 0,
    score: 0,
    ...overrides,
  };
}

export function createUnfinishedMatch(
  overrides: Partial<UnfinishedMatch> = {},
): UnfinishedMatch {
  return {
    id: 'match-1',
    mode: 'competitive',
    questionCount: 10,
    answeredCount: 3,
    score: 52,
    startedAt: '2027-01-13T14:00:00.000Z',
    ...overrides,
  };
}

export function createPlayHub(overrides: Partial<PlayHub> = {}): PlayHub {
  return {
    progress: createProgress(),
    dailyQuiz: createDailyQuiz(),
    unfinishedMatch: null,
    weeklyPosition: 48,
    unlockedTrophyCount: 87,
    posterTitles: [createTitleSummary()],
    ...overrides,
  };
}

/** Its correct option is "1999". */
export function createPracticeQuestion(
  questionNumber: number,
): PracticeQuestion {
  const options = ['1999', '2000', '2001', '2002'];
  return {
    id: `releaseYear:${questionNumber}`,
    category: 'Lançamento',
    difficulty: 2,
    prompt: 'Em que ano Matrix estreou?',
    quote: null,
    imagePath: null,
    options,
    optionKeys: options.map(option => `value:${option}`),
    correctIndex: 0,
    explanation: 'Matrix estreou em 1999.',
    titleId: 'movie:603',
    titleName: 'Matrix',
    posterPath: null,
  };
}

export function createPracticePack(questionCount = 5): PracticePack {
  return {
    version: 7,
    practiceXp: 2,
    levels: [
      {level: 1, minXp: 0, rankName: 'Figurante'},
      {level: 2, minXp: 50, rankName: 'Pipoqueiro'},
      {level: 23, minXp: 7028, rankName: 'Continuísta'},
      {level: 24, minXp: 7546, rankName: 'Foquista'},
    ],
    questions: Array.from({length: questionCount}, (_, index) =>
      createPracticeQuestion(index),
    ),
  };
}
