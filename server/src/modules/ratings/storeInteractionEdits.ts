import {upsertRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {interactions, type InteractionRow} from '../../db/schema/library.js';
import {isNewerEdit} from '../sync/editOrder.js';
import {getEditedRows} from '../sync/getEditedRows.js';

const INTERACTION_FIELDS = ['favorite', 'watched'] as const;

type InteractionField = (typeof INTERACTION_FIELDS)[number];

interface InteractionEdit {
  titleId: string;
  updatedAt: Date;
  favorite?: boolean;
  watched?: boolean;
}

interface FieldEdit {
  titleId: string;
  updatedAt: Date;
  field: InteractionField;
  value: boolean;
}

function toFieldEdits({
  titleId,
  updatedAt,
  ...values
}: InteractionEdit): FieldEdit[] {
  return INTERACTION_FIELDS.flatMap(field => {
    const value = values[field];
    return value === undefined ? [] : {titleId, updatedAt, field, value};
  });
}

function isNewerFieldEdit(
  {field, value, updatedAt}: FieldEdit,
  row: InteractionRow,
): boolean {
  const storedAt = row[`${field}UpdatedAt`];
  return (
    !storedAt ||
    isNewerEdit(
      {updatedAt, deleted: !value},
      {updatedAt: storedAt, deleted: !row[field]},
    )
  );
}

/**
 * Applies any number of edits of catalog titles, with no reward, and returns
 * the field edits that won. The transaction must hold the user's lock.
 */
export async function storeInteractionEdits(
  transaction: Queryable,
  userId: string,
  edits: InteractionEdit[],
): Promise<FieldEdit[]> {
  const storedByTitleId = await getEditedRows(
    transaction,
    interactions,
    userId,
    edits,
  );

  const changedRows = new Map<string, InteractionRow>();
  const appliedEdits: FieldEdit[] = [];
  for (const edit of edits.flatMap(toFieldEdits)) {
    const {titleId, field} = edit;
    const row = changedRows.get(titleId) ??
      storedByTitleId[titleId] ?? {
        userId,
        titleId,
        favorite: false,
        favoriteUpdatedAt: null,
        watched: false,
        watchedUpdatedAt: null,
      };
    if (isNewerFieldEdit(edit, row)) {
      changedRows.set(titleId, {
        ...row,
        [field]: edit.value,
        [`${field}UpdatedAt`]: edit.updatedAt,
      });
      appliedEdits.push(edit);
    }
  }
  await upsertRows(
    transaction,
    interactions,
    [interactions.userId, interactions.titleId],
    [...changedRows.values()],
  );
  return appliedEdits;
}
