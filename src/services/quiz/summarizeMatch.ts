import type {Match} from '@/services/api/generated/api';
import type {MatchSummary, PracticeEnding, PracticeMatch} from './quizTypes';
import {
  calculatePracticeXp,
  reviewPracticeAnswers,
} from './reviewPracticeAnswers';

/** Returns null while the match is active. */
export function summarizeServerMatch({
  result,
  ...match
}: Match): MatchSummary | null {
  return result && {...match, ...result, progressChange: result};
}

/**
 * The server may not have every question of the device's pack, so the answers stay the device's.
 * @param uploaded The server's version, which supplies the rewards and the titles' details.
 */
export function summarizePracticeMatch(
  match: PracticeMatch,
  ending: PracticeEnding,
  uploaded: MatchSummary | null,
): MatchSummary {
  const review = reviewPracticeAnswers(match).map(answer => {
    const {title, streamingServices} =
      uploaded?.review.find(
        ({questionIndex}) => questionIndex === answer.questionIndex,
      ) ?? answer;
    return {...answer, title, streamingServices};
  });
  const answerResults = review.map(answer => answer.isCorrect);
  return {
    id: match.id,
    mode: 'practice',
    scope: null,
    status: review.length === match.questions.length ? 'finished' : 'abandoned',
    date: ending.date,
    isRanked: false,
    questionCount: match.questions.length,
    answerResults,
    score: 0,
    correctCount: answerResults.filter(Boolean).length,
    xpGained: uploaded?.xpGained ?? calculatePracticeXp(match),
    unlockedTrophies: uploaded?.unlockedTrophies ?? [],
    progressChange: (uploaded ?? ending).progressChange,
    review,
  };
}
