import {and, eq} from 'drizzle-orm';
import {equalsAnyPlaceholder} from '../../db/equalsAnyPlaceholder.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {offers, streamingServices} from '../../db/schema/catalog.js';
import type {MatchRow} from '../../db/schema/matches.js';
import {streamingServiceColumns} from '../catalog/streamingServiceSummary.js';
import {getProgress, type PlayerContext} from '../progress/getProgress.js';
import {getLevelProgress} from '../progress/levels.js';
import {renderQuestions} from '../questions/renderQuestions.js';
import {describeTrophies} from '../trophies/describeTrophies.js';
import {getMatchRules} from './matchRules.js';
import {toQuestionPrompt} from './questionPrompt.js';
import {revealAnswer} from './revealAnswer.js';
import type {MatchResult} from './schemas.js';

const getSubscriptionsQuery = memoizePerDatabase(database =>
  database
    .select({titleId: offers.titleId, service: streamingServiceColumns})
    .from(offers)
    .innerJoin(
      streamingServices,
      eq(streamingServices.id, offers.streamingServiceId),
    )
    .where(
      and(
        equalsAnyPlaceholder(offers.titleId, 'titleIds'),
        eq(offers.type, 'subscription'),
      ),
    )
    .orderBy(streamingServices.displayPriority, streamingServices.id)
    .prepare('list_review_subscriptions'),
);

/** Covers answered questions only, so that quitting reveals no other answer. */
async function getAnswerReview(
  {database, locale}: PlayerContext,
  match: MatchRow,
): Promise<MatchResult['review']> {
  const questions = await renderQuestions(
    database,
    match.questionIds.slice(0, match.answers.length),
    locale,
  );
  const subscriptions = await getSubscriptionsQuery(database).execute({
    titleIds: questions.map(({title}) => title.id),
  });
  return match.answers.flatMap((answer, questionIndex) => {
    const question = questions.find(
      ({id}) => id === match.questionIds[questionIndex],
    );
    if (!question) {
      return [];
    }
    return {
      ...toQuestionPrompt(question),
      ...revealAnswer(question, answer, questionIndex),
      streamingServices: subscriptions
        .filter(({titleId}) => titleId === question.title.id)
        .map(({service}) => service),
    };
  });
}

export async function getMatchResult(
  context: PlayerContext,
  match: MatchRow,
): Promise<MatchResult> {
  const [progress, review] = await Promise.all([
    getProgress(context),
    getAnswerReview(context, match),
  ]);
  const finalXp = match.finalXp ?? progress.xp;
  return {
    score: match.score,
    correctCount: match.correctCount,
    xpGained: match.xpGained,
    levelBefore: getLevelProgress(finalXp - match.xpGained, context.locale),
    levelAfter: getLevelProgress(finalXp, context.locale),
    streakDays: progress.streakDays,
    isStreakCredited:
      match.status === 'finished' && getMatchRules(match).creditsStreak,
    unlockedTrophies: describeTrophies(match.unlockedTrophyIds, context.locale),
    review,
  };
}
