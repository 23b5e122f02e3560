import {and, eq, notInArray, sql} from 'drizzle-orm';
import {invariant} from 'es-toolkit';
import {answeredQuestions, questions} from '../../src/db/schema/questions.js';
import {creditAnswers} from '../../src/modules/matches/creditAnswers.js';
import {getDailyQuestionIds} from '../../src/modules/matches/getDailyQuestionIds.js';
import {DEFAULT_QUESTION_COUNT} from '../../src/modules/matches/matchRules.js';
import {insertMatch} from '../../src/modules/matches/matchStore.js';
import {scoreAnswer} from '../../src/modules/matches/scoreAnswer.js';
import type {PlayerContext} from '../../src/modules/progress/getProgress.js';
import {renderQuestions} from '../../src/modules/questions/renderQuestions.js';
import {isActiveQuestion} from '../../src/modules/questions/selection/questionFilters.js';
import {toBrazilDate} from '../../src/time/brazilDate.js';
import {createRandomGenerator} from '../artwork/random.js';

const OPTION_COUNT = 4;
const ERROR_PROBABILITY_PER_DIFFICULTY = 0.13;

export type DemoMatchMode = 'daily' | 'competitive' | 'quote' | 'practice';

/** Unlike `selectQuestionIds`, it gives the same questions for the same `seed`. */
async function selectSeededQuestionIds(
  {database, userId}: PlayerContext,
  mode: DemoMatchMode,
  seed: string,
): Promise<string[]> {
  const answeredIds = database
    .select({id: answeredQuestions.questionId})
    .from(answeredQuestions)
    .where(eq(answeredQuestions.userId, userId));
  const rows = await database
    .select({id: questions.id})
    .from(questions)
    .where(
      and(
        isActiveQuestion,
        eq(questions.kind, mode === 'quote' ? 'quote' : 'fact'),
        eq(questions.isInPracticePack, mode === 'practice'),
        mode === 'practice' ? undefined : notInArray(questions.id, answeredIds),
      ),
    )
    .orderBy(sql`md5(${questions.id} || ${seed})`)
    .limit(DEFAULT_QUESTION_COUNT);
  return rows.map(row => row.id);
}

/** Finishes a match at `context.now`, scored and credited by the server's own operations. */
export async function playDemoMatch(
  context: PlayerContext,
  mode: DemoMatchMode,
): Promise<void> {
  const {database, locale, now} = context;
  const date = toBrazilDate(now);
  const seed = `${date}:${mode}`;
  const questionIds =
    mode === 'daily'
      ? await getDailyQuestionIds(database, date)
      : await selectSeededQuestionIds(context, mode, seed);
  invariant(questionIds, `no daily quiz for ${date}: seed the catalog first`);
  // The account has already answered nearly every question of this mode.
  if (questionIds.length < DEFAULT_QUESTION_COUNT) {
    return;
  }
  const match = await insertMatch(context, {mode, date, questionIds});
  const getRandom = createRandomGenerator(seed);
  const matchQuestions = await renderQuestions(database, questionIds, locale);
  const scoredAnswers = matchQuestions.map(question => {
    const {correctIndex, difficulty} = question;
    const isCorrect =
      getRandom(0, 1) > difficulty * ERROR_PROBABILITY_PER_DIFFICULTY;
    const optionIndex = (correctIndex + (isCorrect ? 0 : 1)) % OPTION_COUNT;
    const questionServedAt = new Date(now.getTime() - getRandom(1500, 12_000));
    return {
      question,
      answer: scoreAnswer(
        {...match, questionServedAt},
        {optionIndex, correctIndex},
        now,
      ),
    };
  });
  await creditAnswers(context, match, scoredAnswers);
}
