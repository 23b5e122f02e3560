import type {
  AnswerOutcome,
  Match,
  QuizScopes,
} from '@/services/api/generated/api';
import {
  createMatch,
  createMatchQuestion,
  createMatchResult,
  createRankingStrip,
  createReviewedAnswer,
} from '../factories/matchFactories';
import {createPlayHub, createPracticePack} from '../factories/quizFactories';
import type {FakeRoutes} from '../FakeRoutes';

const QUIZ_SCOPES: QuizScopes = {
  genres: [
    {genreId: 18, name: 'Drama', questionCount: 200},
    {genreId: 37, name: 'Faroeste', questionCount: 3},
  ],
  decades: [{decade: 1990, questionCount: 40}],
  watchedQuestionCount: 7,
};

/** Every match id resolves to `initialMatch`, which repeats one question. */
export function createQuizRoutes(
  initialMatch: Match = createMatch(),
): FakeRoutes {
  let match = initialMatch;
  const outcomes: AnswerOutcome[] = [];

  function endMatch(status: Match['status']): Match {
    match = {...match, status, question: null, result: createMatchResult()};
    return match;
  }

  return {
    'GET /play': () => createPlayHub(),
    'GET /practice-pack': () => createPracticePack(),
    'GET /quiz-scopes': () => QUIZ_SCOPES,
    'POST /matches': () => match,
    'GET /matches/:id': () => match,
    'POST /matches/:id/question': (): Match => ({
      ...match,
      answerResults: outcomes.map(outcome => outcome.isCorrect),
      question: match.result
        ? null
        : createMatchQuestion({
            ...match.question,
            index: outcomes.length,
            remainingMs: match.questionTimeoutMs,
          }),
    }),
    'POST /matches/:id/answers': ({body}) => {
      const answer = createReviewedAnswer(body);
      const isLastQuestion = answer.questionIndex === match.questionCount - 1;
      if (isLastQuestion) {
        endMatch('finished');
      }
      outcomes[answer.questionIndex] ??= {
        ...answer,
        score: answer.points,
        isLastQuestion,
        rankingStrip: createRankingStrip(45),
      };
      return outcomes[answer.questionIndex];
    },
    'POST /matches/:id/quit': () => endMatch('abandoned'),
    'POST /matches/:id/reports': () => undefined,
  };
}
