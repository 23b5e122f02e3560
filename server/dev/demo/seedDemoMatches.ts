import {and, eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {matches} from '../../src/db/schema/matches.js';
import {streakDates} from '../../src/db/schema/progress.js';
import {rankingEntries} from '../../src/db/schema/rankings.js';
import type {PlayerContext} from '../../src/modules/progress/getProgress.js';
import {getPeriodKeys} from '../../src/modules/rankings/periods.js';
import {toBrazilDate} from '../../src/time/brazilDate.js';
import {createRandomGenerator} from '../artwork/random.js';
import {backdateContext, HISTORY_DAY_COUNT} from './historyTimes.js';
import {playDemoMatch, type DemoMatchMode} from './playDemoMatch.js';

const STREAK_DAY_COUNT = 12;
/** The days of the account's longest streak. */
const RECORD_DAYS_AGO = range(30, 49);
/** Few, because the sample catalog has few famous lines and a repeat earns no points. */
const QUOTE_DAYS_AGO = [5, 33, 41];
const COMPETITIVE_INTERVAL_DAYS = 7;
const PRACTICE_INTERVAL_DAYS = 4;

/** Returns the modes played after the day's first match. */
function listExtraModes(daysAgo: number): DemoMatchMode[] {
  if (QUOTE_DAYS_AGO.includes(daysAgo)) {
    return ['quote', 'competitive'];
  }
  return daysAgo % COMPETITIVE_INTERVAL_DAYS === 2 ? ['competitive'] : [];
}

async function playDay(
  context: PlayerContext,
  daysAgo: number,
  firstMode: 'daily' | 'practice',
): Promise<void> {
  const modes = new Set([firstMode, ...listExtraModes(daysAgo)]);
  if (daysAgo % PRACTICE_INTERVAL_DAYS === 1) {
    modes.add('practice');
  }
  for (const mode of modes) {
    await playDemoMatch(backdateContext(context, daysAgo), mode);
  }
}

/** Plays the months before the current streak, more often toward the end. */
export async function seedMatchHistory(context: PlayerContext): Promise<void> {
  const getRandom = createRandomGenerator('history');
  for (const daysAgo of range(HISTORY_DAY_COUNT, STREAK_DAY_COUNT + 1, -1)) {
    const playProbability = 0.6 - (0.45 * daysAgo) / HISTORY_DAY_COUNT;
    if (
      getRandom(0, 1) < playProbability ||
      RECORD_DAYS_AGO.includes(daysAgo)
    ) {
      await playDay(
        context,
        daysAgo,
        getRandom(0, 1) < 0.4 ? 'daily' : 'practice',
      );
    }
  }
}

/** Plays each recent day that has no streak credit. Today's quiz stays unplayed. */
export async function fillStreak(context: PlayerContext): Promise<void> {
  const {database, userId} = context;
  for (const daysAgo of range(STREAK_DAY_COUNT, 0, -1)) {
    const date = toBrazilDate(backdateContext(context, daysAgo).now);
    const creditCount = await database.$count(
      streakDates,
      and(eq(streakDates.userId, userId), eq(streakDates.date, date)),
    );
    if (creditCount === 0) {
      const pausedQuizCount = await database.$count(
        matches,
        and(
          eq(matches.userId, userId),
          eq(matches.date, date),
          eq(matches.mode, 'daily'),
        ),
      );
      await playDay(
        context,
        daysAgo,
        pausedQuizCount > 0 ? 'practice' : 'daily',
      );
    }
  }
}

/** On a Monday the streak has no points in the current week, so a match today supplies them. */
export async function ensureWeeklyPoints(
  context: PlayerContext,
): Promise<void> {
  const entryCount = await context.database.$count(
    rankingEntries,
    and(
      eq(rankingEntries.userId, context.userId),
      eq(rankingEntries.period, getPeriodKeys(context.now).weekly),
    ),
  );
  if (entryCount === 0) {
    await playDemoMatch(context, 'competitive');
  }
}
