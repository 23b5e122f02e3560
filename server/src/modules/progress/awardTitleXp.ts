import {sumBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {titleXpAwards, type TitleAction} from '../../db/schema/progress.js';
import {addXp} from './addXp.js';
import {calculateLevel} from './levels.js';

const XP_BY_ACTION: Record<TitleAction, number> = {
  rating: 15,
  favorite: 3,
  watched: 5,
};

interface TitleActions {
  userId: string;
  titleId: string;
  actions: TitleAction[];
  now: Date;
}

interface TitleXpAward {
  xpGained: number;
  level: number;
}

async function insertAwards(
  transaction: Queryable,
  {userId, titleId, actions, now}: TitleActions,
): Promise<TitleAction[]> {
  if (actions.length === 0) {
    return [];
  }
  const rows = await transaction
    .insert(titleXpAwards)
    .values(actions.map(action => ({userId, titleId, action, awardedAt: now})))
    .onConflictDoNothing()
    .returning({action: titleXpAwards.action});
  return rows.map(row => row.action);
}

export async function awardTitleXp(
  transaction: Queryable,
  titleActions: TitleActions,
): Promise<TitleXpAward> {
  const awardedActions = await insertAwards(transaction, titleActions);
  const xpGained = sumBy(awardedActions, action => XP_BY_ACTION[action]);
  const xp = await addXp(transaction, titleActions.userId, xpGained);
  return {xpGained, level: calculateLevel(xp)};
}
