import type {RenderedQuestion} from '../questions/renderQuestions.js';
import type {MatchAnswer} from './matchTypes.js';
import type {RevealedAnswer} from './schemas.js';

export function revealAnswer(
  question: RenderedQuestion,
  answer: MatchAnswer,
  questionIndex: number,
): RevealedAnswer {
  const option =
    answer.index === null ? undefined : question.options[answer.index];
  return {
    questionIndex,
    optionIndex: answer.index,
    correctIndex: question.correctIndex,
    isCorrect: answer.isCorrect,
    explanation: (option ?? question).explanation,
    title: question.title,
    points: answer.points,
    xpGained: answer.xp,
  };
}
