import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import type {NotificationType} from '../../db/schema/accounts.js';
import type {LocalizedText} from '../../i18n/locale.js';

export interface NewNotification {
  userId: string;
  type: NotificationType;
  titleId: string | null;
  heading: LocalizedText;
  body: LocalizedText;
}

/**
 * Stores each notification whose type its user has enabled, in that user's
 * language, with a pending delivery for each of their registered devices.
 */
export async function enqueueNotifications(
  queryable: Queryable,
  now: Date,
  newNotifications: NewNotification[],
): Promise<void> {
  if (newNotifications.length === 0) {
    return;
  }
  await queryable.execute(sql`
    with inserted as (
      insert into notifications (user_id, type, heading, body, title_id, created_at)
      select users.id, input.type, input.heading ->> users.locale,
        input.body ->> users.locale, input."titleId", ${now}
      from jsonb_to_recordset(${JSON.stringify(newNotifications)})
        as input("userId" uuid, type text, "titleId" text, heading jsonb, body jsonb)
      join users on users.id = input."userId" and users.deleted_at is null
      join notification_prefs prefs
        on prefs.user_id = users.id and prefs.type = input.type and prefs.enabled
      returning id, user_id
    )
    insert into pending_deliveries (user_id, push_token, notification_id)
    select user_id, push_devices.push_token, inserted.id
    from inserted join push_devices using (user_id)`);
}
