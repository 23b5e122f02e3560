import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {receiveEdit} from '../sync/receiveEdits.js';
import type {Reward} from '../sync/schemas.js';
import {rewardTitleEvents} from './rewardTitleEvents.js';
import type {InteractionChange} from './schemas.js';
import {storeInteractionEdits} from './storeInteractionEdits.js';

const EVENT_TYPE_BY_FIELD = {
  favorite: 'titleFavorited',
  watched: 'titleWatched',
} as const;

export function updateInteraction(
  context: RequestContext,
  titleId: string,
  change: InteractionChange,
): Promise<Reward> {
  return runUserTransaction(context, async transaction => {
    const edit = await receiveEdit(transaction, context, {...change, titleId});
    const appliedEdits = await storeInteractionEdits(
      transaction,
      context.userId,
      [edit],
    );
    const events = appliedEdits
      .filter(({value}) => value)
      .map(({field}) => ({type: EVENT_TYPE_BY_FIELD[field], titleId}));
    return rewardTitleEvents(transaction, context, titleId, events);
  });
}
