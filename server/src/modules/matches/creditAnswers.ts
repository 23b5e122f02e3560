import {sumBy} from 'es-toolkit';
import {addXp} from '../progress/addXp.js';
import {creditStreakDate} from '../progress/creditStreakDate.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {calculateLevel} from '../progress/levels.js';
import {recordAnsweredQuestions} from '../questions/recordAnsweredQuestions.js';
import {addRankingPoints} from '../rankings/addRankingPoints.js';
import {recordTrophyEvents} from '../trophies/recordTrophyEvents.js';
import {createTrophyEvents, type ScoredAnswer} from './createTrophyEvents.js';
import {getMatchRules} from './matchRules.js';
import {saveMatch, type MatchState} from './matchStore.js';
import type {MatchAnswer} from './matchTypes.js';

function appendAnswers(
  match: MatchState,
  newAnswers: MatchAnswer[],
): MatchState {
  const answers = [...match.answers, ...newAnswers];
  const isFinished =
    match.status === 'active' && answers.length === match.questionIds.length;
  return {
    ...match,
    answers,
    status: isFinished ? 'finished' : match.status,
    questionServedAt: null,
    correctCount: answers.filter(answer => answer.isCorrect).length,
    score: sumBy(answers, answer => answer.points),
    xpGained: sumBy(answers, answer => answer.xp),
  };
}

/** Appends the next answers to a match and credits their XP, points, streak date and trophies. */
export async function creditAnswers(
  context: PlayerContext,
  previousMatch: MatchState,
  scoredAnswers: ScoredAnswer[],
): Promise<MatchState> {
  const {database, userId, now} = context;
  const match = appendAnswers(
    previousMatch,
    scoredAnswers.map(({answer}) => answer),
  );
  const isFinished = match.status === 'finished';

  await recordAnsweredQuestions(
    database,
    userId,
    scoredAnswers.flatMap(({question}) => question?.id ?? []),
  );
  const xp = await addXp(
    database,
    userId,
    match.xpGained - previousMatch.xpGained,
  );
  const streak =
    isFinished && getMatchRules(match).creditsStreak
      ? await creditStreakDate(database, userId, match.date)
      : undefined;
  const pointTotals = await addRankingPoints(
    database,
    context,
    match.score - previousMatch.score,
  );
  const trophyIds = await recordTrophyEvents(database, context, [
    ...createTrophyEvents(match, scoredAnswers),
    {
      type: 'progressChanged',
      level: calculateLevel(xp),
      streakDays: streak?.longestStreak,
      ...pointTotals,
    },
  ]);

  return saveMatch(context, {
    ...match,
    ...(match.status !== 'active' && {finishedAt: now, finalXp: xp}),
    unlockedTrophyIds: [...match.unlockedTrophyIds, ...trophyIds],
  });
}
