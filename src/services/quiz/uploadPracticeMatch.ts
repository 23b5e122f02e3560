import {
  createMatch,
  type OfflineMatchUpload,
  type Reward,
} from '@/services/api/generated/api';

/** An upload this soon after the match shows its reward on the Result screen. */
const IMMEDIATE_UPLOAD_WINDOW_MS = 10_000;

/** Resolves to the reward to announce, which only a delayed upload has. */
export async function uploadPracticeMatch(
  upload: OfflineMatchUpload,
  endedAt: string,
): Promise<Reward | null> {
  const {result} = await createMatch(upload);
  if (
    result === null ||
    Date.now() - Date.parse(endedAt) < IMMEDIATE_UPLOAD_WINDOW_MS
  ) {
    return null;
  }
  const {xpGained, levelBefore, levelAfter, unlockedTrophies} = result;
  return {
    xpGained,
    level: levelAfter.level > levelBefore.level ? levelAfter.level : null,
    unlockedTrophies,
  };
}
