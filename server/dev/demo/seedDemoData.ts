import {eq} from 'drizzle-orm';
import type {AppContext} from '../../src/context.js';
import type {Queryable} from '../../src/db/database.js';
import {notificationPrefs, users} from '../../src/db/schema/accounts.js';
import {findOrCreateUser} from '../../src/modules/account/findOrCreateUser.js';
import type {PlayerContext} from '../../src/modules/progress/getProgress.js';
import {checkAvailability} from '../../src/modules/watchlist/checkAvailability.js';
import {getPastTime, HISTORY_DAY_COUNT} from './historyTimes.js';
import {DEMO_EMAIL} from './demoLogin.js';
import {seedDemoLibrary} from './seedDemoLibrary.js';
import {
  ensureWeeklyPoints,
  fillStreak,
  seedMatchHistory,
} from './seedDemoMatches.js';
import {seedDemoWatchlist} from './seedDemoWatchlist.js';
import {seedSamplePlayers} from './seedSamplePlayers.js';

const ENABLED_NOTIFICATION_TYPES = [
  'availability',
  'release',
  'trophy',
] as const;

async function seedHistory(context: PlayerContext): Promise<void> {
  const {database, userId} = context;
  await database
    .insert(notificationPrefs)
    .values(
      ENABLED_NOTIFICATION_TYPES.map(type => ({userId, type, enabled: true})),
    );
  await seedMatchHistory(context);
  await seedDemoLibrary(context);
  await seedDemoWatchlist(context);
}

async function seedDemoAccount(
  transaction: Queryable,
  now: Date,
): Promise<void> {
  const accountCount = await transaction.$count(
    users,
    eq(users.email, DEMO_EMAIL),
  );
  const userId = await findOrCreateUser(transaction, {
    email: DEMO_EMAIL,
    displayName: 'sessao.dupla',
    locale: 'pt',
    theme: 'dark',
    streamingServiceIds: ['netflix', 'globoplay'],
    createdAt: getPastTime(now, HISTORY_DAY_COUNT),
  });
  const context: PlayerContext = {
    database: transaction,
    userId,
    locale: 'pt',
    now,
  };
  if (accountCount === 0) {
    await seedHistory(context);
  }
  await fillStreak(context);
  await ensureWeeklyPoints(context);
}

/**
 * Creates the sample players and the demo account on the sample catalog. A
 * repeated run keeps the account's edits and only plays the days since the last.
 */
export async function seedDemoData(
  context: Pick<AppContext, 'database' | 'clock'>,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  await context.database.transaction(async transaction => {
    await seedSamplePlayers(transaction, now);
    await seedDemoAccount(transaction, now);
  });
  await checkAvailability(context);
}
