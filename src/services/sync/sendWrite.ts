import {
  deleteRating,
  reportQuestion,
  saveRating,
  submitAnswer,
  syncWatchlist,
  updateAccount,
  updateInteraction,
  updateResume,
  type Reward,
} from '@/services/api/generated/api';
import {uploadPracticeMatch} from '@/services/quiz/uploadPracticeMatch';
import type {PendingWrite} from './writes';

/** Resolves to what the write earned, for the types that can earn something. */
export async function sendWrite(write: PendingWrite): Promise<Reward | null> {
  const timestamps = {
    updatedAt: write.updatedAt,
    clientTimestamp: new Date().toISOString(),
  };
  switch (write.type) {
    case 'watchlist':
      return syncWatchlist({
        clientTimestamp: timestamps.clientTimestamp,
        changes: [
          {
            titleId: write.title.id,
            deleted: write.deleted,
            updatedAt: write.updatedAt,
          },
        ],
      });
    case 'interaction':
      return updateInteraction(write.title.id, {
        ...write.changes,
        ...timestamps,
      });
    case 'rating':
      if (write.rating) {
        return saveRating({
          titleId: write.title.id,
          ...write.rating,
          ...timestamps,
        });
      }
      await deleteRating(write.title.id, timestamps);
      return null;
    case 'resume':
      await updateResume({lastTitleId: write.title.id, ...timestamps});
      return null;
    case 'account':
      await updateAccount(write.changes);
      return null;
    case 'answer':
      await submitAnswer(write.matchId, write.answer);
      return null;
    case 'questionReport':
      await reportQuestion(write.matchId, write.report);
      return null;
    case 'practiceMatch':
      return uploadPracticeMatch(write.upload, write.updatedAt);
  }
}
