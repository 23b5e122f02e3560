import {and, eq, sql} from 'drizzle-orm';
import type {AppContext} from '../../context.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {notificationPrefs, users} from '../../db/schema/accounts.js';
import {ApiError} from '../../http/apiError.js';
import {UNAUTHORIZED} from '../../http/commonErrors.js';
import type {Account} from './schemas.js';

const getAccountQuery = memoizePerDatabase(database =>
  database
    .select({user: users, enabledType: notificationPrefs.type})
    .from(users)
    .leftJoin(
      notificationPrefs,
      and(eq(notificationPrefs.userId, users.id), notificationPrefs.enabled),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_account'),
);

export async function getAccount(
  {database, imageBaseUrl}: AppContext,
  userId: string,
): Promise<Account> {
  const rows = await getAccountQuery(database).execute({userId});
  const user = rows[0]?.user;
  if (!user?.email) {
    throw new ApiError(UNAUTHORIZED);
  }
  const enabledTypes = new Set(rows.map(row => row.enabledType));
  return {
    imageBaseUrl,
    user: {
      id: user.id,
      email: user.email,
      displayName: user.displayName,
      locale: user.locale,
      theme: user.theme,
      streamingServiceIds: user.streamingServiceIds,
      limitAlertsToOwnServices: user.limitAlertsToOwnServices,
      createdAt: user.createdAt.toISOString(),
      notificationPrefs: {
        availability: enabledTypes.has('availability'),
        release: enabledTypes.has('release'),
        streak: enabledTypes.has('streak'),
        daily: enabledTypes.has('daily'),
        trophy: enabledTypes.has('trophy'),
      },
    },
  };
}
