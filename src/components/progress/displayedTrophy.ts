import type {Trophy, UnlockedTrophy} from '@/services/api/generated/api';

/** A `Trophy`, or an `UnlockedTrophy`, which has only some of its fields. */
export type DisplayedTrophy = Pick<Trophy, keyof UnlockedTrophy> &
  Partial<Trophy>;

export function isTrophyUnlocked(trophy: DisplayedTrophy): boolean {
  return trophy.unlockedAt !== null;
}
