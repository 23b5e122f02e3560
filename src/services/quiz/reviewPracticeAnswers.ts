import type {
  PracticeQuestion,
  ReviewedAnswer,
  TitleSummary,
} from '@/services/api/generated/api';
import type {PracticeMatch} from './quizTypes';

function getQuestionTitle(question: PracticeQuestion): TitleSummary {
  return {
    id: question.titleId,
    type: question.titleId.startsWith('movie:') ? 'movie' : 'series',
    isDrama: false,
    name: question.titleName,
    year: null,
    releaseDateBR: null,
    runtimeMinutes: null,
    posterPath: question.posterPath,
    backdropPath: question.imagePath,
  };
}

/** Scores the answers given so far. */
export function reviewPracticeAnswers({
  questions,
  optionIndexes,
  practiceXp,
}: PracticeMatch): ReviewedAnswer[] {
  return questions
    .slice(0, optionIndexes.length)
    .map((question, questionIndex) => {
      const optionIndex = optionIndexes[questionIndex] ?? null;
      const isCorrect = optionIndex === question.correctIndex;
      return {
        ...question,
        questionIndex,
        optionIndex,
        isCorrect,
        title: getQuestionTitle(question),
        points: 0,
        xpGained: isCorrect ? practiceXp : 0,
        streamingServices: [],
      };
    });
}

export function calculatePracticeXp(match: PracticeMatch): number {
  return reviewPracticeAnswers(match).reduce(
    (total, {xpGained}) => total + xpGained,
    0,
  );
}
