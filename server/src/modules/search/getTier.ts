import {TIER_MIN_FAMES} from '../../db/schema/search.js';

export function getTier(fame: number): number {
  return TIER_MIN_FAMES.findIndex(minFame => fame >= minFame);
}
