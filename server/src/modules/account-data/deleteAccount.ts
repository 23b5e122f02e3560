import {eq, like} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {rateLimits, signInCodes, users} from '../../db/schema/accounts.js';
import {ratings} from '../../db/schema/library.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {getAccount} from '../account/getAccount.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {hashText} from '../auth/hashText.js';
import {adjustRatingAggregates} from '../ratings/adjustRatingAggregates.js';
import {USER_TABLES} from './userTables.js';

async function subtractRatings(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const userRatings = await transaction
    .select({titleId: ratings.titleId, previousStars: ratings.stars})
    .from(ratings)
    .where(eq(ratings.userId, userId));
  await adjustRatingAggregates(
    transaction,
    userRatings.map(rating => ({...rating, stars: null})),
  );
}

async function deleteSignInData(
  transaction: Queryable,
  email: string,
): Promise<void> {
  const emailHash = hashText(email);
  await transaction
    .delete(signInCodes)
    .where(eq(signInCodes.emailHash, emailHash));
  await transaction
    .delete(rateLimits)
    .where(like(rateLimits.key, `%:${emailHash}`));
}

export async function deleteAccount(context: RequestContext): Promise<void> {
  const {userId, now} = context;
  const {user} = await getAccount(context, userId);
  await runUserTransaction(context, async transaction => {
    await subtractRatings(transaction, userId);
    for (const table of Object.values(USER_TABLES)) {
      await transaction.delete(table).where(eq(table.userId, userId));
    }
    await deleteSignInData(transaction, user.email);
    // The entries and their histogram stay, so that no other position changes.
    await transaction
      .update(rankingEntries)
      .set({userId: null})
      .where(eq(rankingEntries.userId, userId));
    await transaction
      .update(users)
      .set({
        email: null,
        displayName: '',
        locale: 'pt',
        theme: 'system',
        streamingServiceIds: [],
        limitAlertsToOwnServices: false,
        createdAt: now,
        deletedAt: now,
      })
      .where(eq(users.id, userId));
  });
}
