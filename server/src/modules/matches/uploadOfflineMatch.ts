import {uniqBy} from 'es-toolkit';
import type {PlayerContext} from '../progress/getProgress.js';
import {
  renderQuestions,
  type RenderedQuestion,
} from '../questions/renderQuestions.js';
import {creditAnswers} from './creditAnswers.js';
import {getPracticeDate, PRACTICE_XP} from './matchRules.js';
import {insertMatch, type MatchState} from './matchStore.js';
import type {MatchAnswer} from './matchTypes.js';
import type {OfflineMatchUpload} from './requestSchemas.js';

function scoreOfflineAnswer(
  question: RenderedQuestion | undefined,
  optionKey: string | null,
): MatchAnswer {
  // The device's pack can have distractors that this database lacks.
  const index = question?.options.findIndex(({key}) => key === optionKey) ?? -1;
  const isCorrect = index === question?.correctIndex;
  return {
    index: index < 0 ? null : index,
    ms: 0,
    isCorrect,
    xp: isCorrect && !question.isRetired ? PRACTICE_XP : 0,
    points: 0,
  };
}

/** Stores a match that was played on the device, rescored as practice. */
export async function uploadOfflineMatch(
  context: PlayerContext,
  upload: OfflineMatchUpload,
): Promise<MatchState> {
  const answers = uniqBy(upload.answers, answer => answer.questionId);
  const questionIds = answers.map(answer => answer.questionId);
  const questions = await renderQuestions(
    context.database,
    questionIds,
    context.locale,
  );
  const match = await insertMatch(context, {
    id: upload.id,
    mode: 'practice',
    offline: true,
    status: upload.abandoned ? 'abandoned' : 'active',
    date: getPracticeDate(upload.deviceDate, context.now),
    questionIds,
  });
  const scoredAnswers = answers.map(({questionId, optionKey}) => {
    const question = questions.find(({id}) => id === questionId);
    return {question, answer: scoreOfflineAnswer(question, optionKey)};
  });
  return creditAnswers(context, match, scoredAnswers);
}
