import type {MatchRow} from '../../db/schema/matches.js';
import type {RenderedQuestion} from '../questions/renderQuestions.js';
import type {TrophyEvent} from '../trophies/trophyEvents.js';
import {getMatchRules, getRulesMode} from './matchRules.js';
import type {MatchAnswer} from './matchTypes.js';

export interface ScoredAnswer {
  /** Undefined when an uploaded answer names an unknown question. */
  question: RenderedQuestion | undefined;
  answer: MatchAnswer;
}

/** @param match Already includes `scoredAnswers`. */
export function createTrophyEvents(
  match: MatchRow,
  scoredAnswers: ScoredAnswer[],
): TrophyEvent[] {
  const mode = getRulesMode(match);
  const events: TrophyEvent[] = [];
  for (const {question, answer} of scoredAnswers) {
    if (question) {
      events.push({
        type: 'questionAnswered',
        mode,
        questionId: question.id,
        titleId: question.title.id,
        template: question.template,
        difficulty: question.difficulty,
        isCorrect: answer.isCorrect,
        elapsedMs: getMatchRules(match).isTimed ? answer.ms : null,
      });
    }
  }
  if (match.status === 'finished') {
    events.push({
      type: 'matchFinished',
      mode,
      hasScope: match.scope !== null,
      results: match.answers.map(answer => answer.isCorrect),
      points: match.score,
    });
  }
  return events;
}
