import type {
  AnswerRequest,
  Match,
  MatchQuestion,
  MatchResult,
  RankingStrip,
  ReviewedAnswer,
} from '@/services/api/generated/api';
import {createTitleSummary, NETFLIX} from './catalogFactories';
import {createPracticeQuestion, createProgress} from './quizFactories';

export function createMatchQuestion(
  overrides: Partial<MatchQuestion> = {},
): MatchQuestion {
  const {category, difficulty, prompt, quote, imagePath, options} =
    createPracticeQuestion(0);
  return {
    category,
    difficulty,
    prompt,
    quote,
    imagePath,
    options,
    index: 0,
    remainingMs: null,
    isRepeat: false,
    ...overrides,
  };
}

export function createRankingStrip(position: number): RankingStrip {
  return {
    above: {
      id: 1,
      position: position - 1,
      displayName: 'pipoca.doce',
      points: 1251,
      isCurrentUser: false,
    },
    currentUser: {
      id: 2,
      position,
      displayName: 'sessao.dupla',
      points: 1240,
      isCurrentUser: true,
    },
    below: null,
  };
}

export function createReviewedAnswer({
  questionIndex,
  optionIndex,
}: AnswerRequest): ReviewedAnswer {
  const question = createPracticeQuestion(questionIndex);
  const isCorrect = optionIndex === question.correctIndex;
  const points = isCorrect ? 18 : 0;
  return {
    ...question,
    questionIndex,
    optionIndex,
    isCorrect,
    title: createTitleSummary(),
    points,
    xpGained: points,
    streamingServices: [NETFLIX],
  };
}

export function createMatchResult(
  overrides: Partial<MatchResult> = {},
): MatchResult {
  return {
    score: 80,
    correctCount: 8,
    xpGained: 80,
    levelBefore: createProgress(),
    levelAfter: createProgress({xp: 7460}),
    streakDays: 13,
    isStreakCredited: false,
    unlockedTrophies: [],
    review: [createReviewedAnswer({questionIndex: 0, optionIndex: 1})],
    ...overrides,
  };
}

export function createMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: 'match-1',
    mode: 'competitive',
    scope: null,
    status: overrides.result ? 'finished' : 'active',
    date: '2027-01-13',
    isRanked: true,
    questionTimeoutMs: null,
    questionCount: 10,
    answerResults: [],
    score: 0,
    question: null,
    rankingStrip: createRankingStrip(48),
    result: null,
    ...overrides,
  };
}
