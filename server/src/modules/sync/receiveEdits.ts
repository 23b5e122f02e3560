import {and, eq, sql} from 'drizzle-orm';
import {compact, groupBy, mapValues} from 'es-toolkit';
import {equalsAny, selectRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titles} from '../../db/schema/catalog.js';
import {receivedEdits, type ReceivedEditRow} from '../../db/schema/library.js';
import {ApiError} from '../../http/apiError.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {correctEditTime} from './correctEditTime.js';
import {UNKNOWN_TITLE} from './errors.js';

interface DeviceEdit {
  titleId: string;
  /** On the device's clock. An edit without it is the title's newest. */
  updatedAt?: string;
}

export interface EditRequest extends DeviceEdit {
  clientTimestamp?: string;
}

type CorrectedEdit<Edit> = Omit<Edit, 'updatedAt'> & {updatedAt: Date};

const getInsertQuery = memoizePerDatabase(database =>
  database
    .insert(receivedEdits)
    .select(selectRows(receivedEdits, sql.placeholder('rows')))
    .onConflictDoNothing()
    .prepare('insert_received_edits'),
);

/** Keyed by title id. A title that is not in the catalog has no entry. */
async function getPreviousEdits(
  transaction: Queryable,
  userId: string,
  titleIds: string[],
): Promise<Record<string, ReceivedEditRow[]>> {
  const rows = await transaction
    .select({titleId: titles.id, edit: receivedEdits})
    .from(titles)
    .leftJoin(
      receivedEdits,
      and(
        eq(receivedEdits.userId, userId),
        eq(receivedEdits.titleId, titles.id),
      ),
    )
    .where(equalsAny(titles.id, titleIds));
  return mapValues(
    groupBy(rows, row => row.titleId),
    titleRows => compact(titleRows.map(row => row.edit)),
  );
}

function assignEditTimes(
  receipt: Omit<ReceivedEditRow, 'clientUpdatedAt' | 'updatedAt'>,
  deviceTime: string | undefined,
  previousEdits: ReceivedEditRow[],
): ReceivedEditRow {
  if (deviceTime) {
    const edit = {...receipt, clientUpdatedAt: new Date(deviceTime)};
    return {...edit, updatedAt: correctEditTime(edit, previousEdits)};
  }
  const updatedAt = new Date(
    Math.max(
      receipt.receivedAt.getTime(),
      ...previousEdits.map(edit => edit.updatedAt.getTime() + 1),
    ),
  );
  return {...receipt, clockOffsetMs: 0, clientUpdatedAt: updatedAt, updatedAt};
}

/**
 * Records `edits` and returns them with `updatedAt` in server time, omitting
 * unknown titles. The transaction must hold the user's lock.
 */
export async function receiveEdits<Edit extends DeviceEdit>(
  transaction: Queryable,
  {userId, tokenHash, now}: RequestContext,
  clientTimestamp: string | undefined,
  edits: Edit[],
): Promise<CorrectedEdit<Edit>[]> {
  const clockOffsetMs = clientTimestamp
    ? now.getTime() - Date.parse(clientTimestamp)
    : 0;
  const previousEditsByTitleId = await getPreviousEdits(
    transaction,
    userId,
    edits.map(edit => edit.titleId),
  );
  const rows: ReceivedEditRow[] = [];
  const correctedEdits: CorrectedEdit<Edit>[] = [];
  for (const edit of edits) {
    const previousEdits = previousEditsByTitleId[edit.titleId];
    if (!previousEdits) {
      continue;
    }
    const receipt = {
      userId,
      titleId: edit.titleId,
      tokenHash,
      clockOffsetMs,
      receivedAt: now,
    };
    const row = assignEditTimes(receipt, edit.updatedAt, previousEdits);
    rows.push(row);
    correctedEdits.push({...edit, updatedAt: row.updatedAt});
  }
  await getInsertQuery(transaction).execute({rows: JSON.stringify(rows)});
  return correctedEdits;
}

/** Like `receiveEdits`, for one edit. Refuses an unknown title. */
export async function receiveEdit<Edit extends EditRequest>(
  transaction: Queryable,
  context: RequestContext,
  edit: Edit,
): Promise<CorrectedEdit<Edit>> {
  const [correctedEdit] = await receiveEdits(
    transaction,
    context,
    edit.clientTimestamp,
    [edit],
  );
  if (!correctedEdit) {
    throw new ApiError(UNKNOWN_TITLE, `unknown titleId ${edit.titleId}`);
  }
  return correctedEdit;
}
