import {lt} from 'drizzle-orm';
import {resumeStates} from '../../db/schema/library.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {receiveEdit} from '../sync/receiveEdits.js';
import type {ResumeChange} from './schemas.js';

export function updateResume(
  context: RequestContext,
  {lastTitleId, ...editTimes}: ResumeChange,
): Promise<void> {
  return runUserTransaction(context, async transaction => {
    const {updatedAt} = await receiveEdit(transaction, context, {
      ...editTimes,
      titleId: lastTitleId,
    });
    await transaction
      .insert(resumeStates)
      .values({userId: context.userId, lastTitleId, updatedAt})
      .onConflictDoUpdate({
        target: resumeStates.userId,
        set: {lastTitleId, updatedAt},
        setWhere: editTimes.updatedAt
          ? lt(resumeStates.updatedAt, updatedAt)
          : undefined,
      });
  });
}
