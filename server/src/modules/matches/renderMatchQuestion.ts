import {invariant} from 'es-toolkit';
import type {MatchRow} from '../../db/schema/matches.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {
  renderQuestions,
  type RenderedQuestion,
} from '../questions/renderQuestions.js';

export async function renderMatchQuestion(
  {database, locale}: PlayerContext,
  match: MatchRow,
  questionIndex: number,
): Promise<RenderedQuestion> {
  const questionIds = match.questionIds.slice(questionIndex, questionIndex + 1);
  const [question] = await renderQuestions(database, questionIds, locale);
  invariant(
    question,
    `match ${match.id} has no question at questionIndex ${questionIndex}`,
  );
  return question;
}
