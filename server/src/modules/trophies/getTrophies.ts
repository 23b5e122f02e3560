import {countBy, sortBy, uniqBy} from 'es-toolkit';
import type {RequestContext} from '../../http/defineRoute.js';
import type {Locale} from '../../i18n/locale.js';
import type {TrophyDefinition} from './definitions/definitionTypes.js';
import {TROPHIES} from './definitions/trophyDefinitions.js';
import {getTrophyState, type TrophyState} from './getTrophyState.js';
import {
  TROPHY_CATEGORIES,
  TROPHY_TIERS,
  type Trophy,
  type TrophyQuery,
  type TrophyRoom,
} from './schemas.js';

const PAGE_SIZE = 48;
const NEARLY_EARNED_COUNT = 12;
const WITHHELD_FIELDS = {
  name: null,
  condition: null,
  icon: null,
  progress: null,
};

const SORTED_TROPHIES = sortBy(TROPHIES, [
  trophy => TROPHY_CATEGORIES.indexOf(trophy.category),
  trophy => TROPHY_TIERS.indexOf(trophy.tier),
]);
const TOTALS_BY_TIER = countBy(TROPHIES, trophy => trophy.tier);
const TOTALS_BY_CATEGORY = countBy(TROPHIES, trophy => trophy.category);

function toTrophy(
  definition: TrophyDefinition,
  state: TrophyState,
  locale: Locale,
): Trophy {
  const {id, category, tier, isSecret, threshold} = definition;
  const unlockTime = state.unlockTimes[id];
  const counterValue = state.counterValues[definition.counterId] ?? 0;
  const trophy = {
    id,
    category,
    tier,
    isSecret,
    name: definition.name[locale],
    condition: definition.condition[locale],
    icon: definition.icon,
    progress: {
      value: unlockTime ? threshold : Math.min(counterValue, threshold),
      threshold,
    },
    unlockedAt: unlockTime ? new Date(unlockTime).toISOString() : null,
  };
  return isSecret && !unlockTime ? {...trophy, ...WITHHELD_FIELDS} : trophy;
}

/** `trophies` must list each counter's tiers in ascending order: only the next tier qualifies. */
function findNearlyEarned(
  trophies: TrophyDefinition[],
  {counterValues, unlockedIds}: TrophyState,
): TrophyDefinition[] {
  const lockedTrophies = trophies.filter(
    ({id, isSecret}) => !isSecret && !unlockedIds.has(id),
  );
  return uniqBy(lockedTrophies, trophy => trophy.counterId)
    .map(trophy => ({
      trophy,
      ratio: (counterValues[trophy.counterId] ?? 0) / trophy.threshold,
    }))
    .filter(({ratio}) => ratio > 0)
    .sort((first, second) => second.ratio - first.ratio)
    .slice(0, NEARLY_EARNED_COUNT)
    .map(({trophy}) => trophy);
}

function countTrophies({
  unlockedIds,
}: TrophyState): Pick<
  TrophyRoom,
  'unlockedCount' | 'totalCount' | 'tiers' | 'categories'
> {
  const unlockedTrophies = TROPHIES.filter(({id}) => unlockedIds.has(id));
  const countsByTier = countBy(unlockedTrophies, trophy => trophy.tier);
  const countsByCategory = countBy(unlockedTrophies, trophy => trophy.category);
  return {
    unlockedCount: unlockedTrophies.length,
    totalCount: TROPHIES.length,
    tiers: TROPHY_TIERS.map(tier => ({
      tier,
      unlockedCount: countsByTier[tier] ?? 0,
      totalCount: TOTALS_BY_TIER[tier],
    })),
    categories: TROPHY_CATEGORIES.map(category => ({
      category,
      unlockedCount: countsByCategory[category] ?? 0,
      totalCount: TOTALS_BY_CATEGORY[category],
    })),
  };
}

/** A cursor is an offset into the filtered trophies, whose order is the same for every user. */
export async function getTrophies(
  {database, userId, locale}: RequestContext,
  {category, tier, cursor}: TrophyQuery,
): Promise<TrophyRoom> {
  const trophies = SORTED_TROPHIES.filter(
    trophy =>
      (!category || trophy.category === category) &&
      (!tier || trophy.tier === tier),
  );
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  const page = trophies.slice(startIndex, endIndex);
  const state = await getTrophyState(
    database,
    userId,
    page.map(trophy => trophy.id),
  );
  const nearlyEarned =
    startIndex === 0 ? findNearlyEarned(trophies, state) : [];
  return {
    ...countTrophies(state),
    nearlyEarned: nearlyEarned.map(trophy => toTrophy(trophy, state, locale)),
    items: page.map(trophy => toTrophy(trophy, state, locale)),
    nextCursor: endIndex < trophies.length ? String(endIndex) : null,
  };
}
