import {compact} from 'es-toolkit';
import type {Locale} from '../../i18n/locale.js';
import {TROPHIES_BY_ID} from './definitions/trophyDefinitions.js';
import type {UnlockedTrophy} from './schemas.js';

/** Reveals secret trophies, so `trophyIds` must be unlocked ones. Omits unknown ids. */
export function describeTrophies(
  trophyIds: string[],
  locale: Locale,
): UnlockedTrophy[] {
  return compact(trophyIds.map(id => TROPHIES_BY_ID.get(id))).map(
    ({id, name, condition, tier, icon}) => ({
      id,
      name: name[locale],
      condition: condition[locale],
      tier,
      icon,
    }),
  );
}
