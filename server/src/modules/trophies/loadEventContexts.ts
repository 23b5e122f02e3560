import {sql} from 'drizzle-orm';
import {keyBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titles} from '../../db/schema/catalog.js';
import {trophyEventKeys} from '../../db/schema/trophies.js';
import {toBrazilTime} from '../../time/brazilDate.js';
import type {EventContext, EventTitle} from './definitions/definitionTypes.js';
import type {TrophyEvent} from './trophyEvents.js';

/** Returns the deduplication key of an event that counts once per user. */
function getEventKey(event: TrophyEvent): string | undefined {
  if (event.type === 'questionAnswered') {
    return event.isCorrect ? `question:${event.questionId}` : undefined;
  }
  return 'titleId' in event ? `${event.type}:${event.titleId}` : undefined;
}

const getInsertQuery = memoizePerDatabase(database => {
  // With array parameters, PostgreSQL would replan every execution.
  const input = sql`json_to_recordset(${sql.placeholder('records')}) event(title_id text, key text)`;
  const insertedKeys = database.$with('inserted_keys').as(
    database
      .insert(trophyEventKeys)
      .select(
        sql`select ${sql.placeholder('userId')}::uuid, key from ${input} where key is not null`,
      )
      .onConflictDoNothing()
      .returning({eventKey: trophyEventKeys.eventKey}),
  );
  const {id, type, isDrama, year, genreIds, countryCodes, runtimeMinutes} =
    titles;
  return database
    .with(insertedKeys)
    .select({
      id,
      type,
      isDrama,
      year,
      genreIds,
      countryCodes,
      runtimeMinutes,
      newKeys: sql<string[]>`array_remove(array_agg(event_key), null)`,
    })
    .from(input)
    .innerJoin(titles, sql`${id} = event.title_id`)
    .leftJoin(insertedKeys, sql`event_key = event.key`)
    .groupBy(id)
    .prepare('insert_trophy_event_keys');
});

/** One statement stores the events' keys and reads their titles, each with its new keys. */
async function insertEventKeys(
  transaction: Queryable,
  userId: string,
  events: TrophyEvent[],
): Promise<(EventTitle & {newKeys: string[]})[]> {
  const titleEvents = events.filter(event => 'titleId' in event);
  if (titleEvents.length === 0) {
    return [];
  }
  const records = titleEvents.map(event => ({
    title_id: event.titleId,
    key: getEventKey(event),
  }));
  return getInsertQuery(transaction).execute({
    userId,
    records: JSON.stringify(records),
  });
}

export async function loadEventContexts(
  transaction: Queryable,
  {userId, now}: {userId: string; now: Date},
  events: TrophyEvent[],
): Promise<EventContext[]> {
  const rows = await insertEventKeys(transaction, userId, events);
  const titlesById = keyBy(rows, row => row.id);
  const newKeys = new Set(rows.flatMap(row => row.newKeys));
  const brazilTime = toBrazilTime(now);
  return events.map(event => {
    const key = getEventKey(event);
    return {
      event,
      brazilTime,
      title: 'titleId' in event ? titlesById[event.titleId] : undefined,
      // Deleting the key marks a second occurrence within `events` as a repeat.
      isRepeat: key !== undefined && !newKeys.delete(key),
    };
  });
}
