import {and, eq, sql} from 'drizzle-orm';
import {compact, keyBy, uniq} from 'es-toolkit';
import {equalsAny} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {
  notificationPrefs,
  users,
  type NotificationType,
} from '../../db/schema/accounts.js';
import {titles} from '../../db/schema/catalog.js';
import {enqueueNotifications} from '../notifications/enqueueNotifications.js';
import {createAlert, type Recipient} from './createAlert.js';
import type {ItemEvaluation} from './evaluateItem.js';
import {getStreamingServices} from './getStreamingServices.js';

/** Omits users who have every notification type disabled. */
async function getRecipients(
  transaction: Queryable,
  userIds: string[],
): Promise<Recipient[]> {
  return transaction
    .select({
      id: users.id,
      streamingServiceIds: users.streamingServiceIds,
      limitAlertsToOwnServices: users.limitAlertsToOwnServices,
      enabledTypes: sql<
        NotificationType[]
      >`array_agg(${notificationPrefs.type})`,
    })
    .from(users)
    .innerJoin(notificationPrefs, eq(notificationPrefs.userId, users.id))
    .where(and(equalsAny(users.id, uniq(userIds)), notificationPrefs.enabled))
    .groupBy(users.id);
}

export async function enqueueAlerts(
  transaction: Queryable,
  now: Date,
  evaluations: ItemEvaluation[],
): Promise<void> {
  const dueEvaluations = evaluations.filter(
    ({newServiceIds, releaseAlert}) => newServiceIds.length > 0 || releaseAlert,
  );
  if (dueEvaluations.length === 0) {
    return;
  }
  const userIds = dueEvaluations.map(({item}) => item.userId);
  const titleIds = dueEvaluations.map(({item}) => item.titleId);
  const serviceIds = dueEvaluations.flatMap(({newServiceIds}) => newServiceIds);
  const recipientsById = keyBy(
    await getRecipients(transaction, userIds),
    recipient => recipient.id,
  );
  const titlesById = keyBy(
    await transaction
      .select({id: titles.id, name: titles.name})
      .from(titles)
      .where(equalsAny(titles.id, titleIds)),
    title => title.id,
  );
  const services = await getStreamingServices(transaction, serviceIds);

  const alerts = dueEvaluations.map(evaluation => {
    const recipient = recipientsById[evaluation.item.userId];
    const title = titlesById[evaluation.item.titleId];
    return (
      recipient &&
      title &&
      createAlert({...evaluation, recipient, titleName: title.name, services})
    );
  });
  await enqueueNotifications(transaction, now, compact(alerts));
}
