import type {RequestContext} from '../../http/defineRoute.js';
import {getAccount} from '../account/getAccount.js';
import {getUserRows} from './getUserRows.js';
import {listHistoryTitles} from './listHistoryTitles.js';

export async function createAccountJson(
  context: RequestContext,
): Promise<string> {
  const {database, userId, now} = context;
  const [rowsBySection, titles, {user}] = await Promise.all([
    getUserRows(database, userId),
    listHistoryTitles(context),
    getAccount(context, userId),
  ]);
  return JSON.stringify(
    {exportedAt: now, account: user, titles, ...rowsBySection},
    null,
    2,
  );
}
