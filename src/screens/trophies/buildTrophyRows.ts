import type {
  Trophy,
  TrophyCategoryCount,
  TrophyTier,
} from '@/services/api/generated/api';
import {splitIntoRows} from '@/utils/splitIntoRows';

export type TrophyRow =
  | ({type: 'category'} & TrophyCategoryCount)
  | {type: 'tier'; tier: TrophyTier}
  | {type: 'trophies'; trophies: Trophy[]};

function buildTierRows(
  categoryTrophies: Trophy[],
  columnCount: number,
): TrophyRow[] {
  const tiers = new Set(categoryTrophies.map(trophy => trophy.tier));
  return [...tiers].flatMap((tier): TrophyRow[] => {
    const rows = splitIntoRows(
      categoryTrophies.filter(trophy => trophy.tier === tier),
      columnCount,
    ).map((trophies): TrophyRow => ({type: 'trophies', trophies}));
    return [{type: 'tier', tier}, ...rows];
  });
}

/** Groups `trophies` by category, then by tier, with a heading row before each group. */
export function buildTrophyRows(
  trophies: Trophy[],
  categories: TrophyCategoryCount[],
  columnCount: number,
): TrophyRow[] {
  return categories.flatMap((counts): TrophyRow[] => {
    const rows = buildTierRows(
      trophies.filter(trophy => trophy.category === counts.category),
      columnCount,
    );
    return rows.length > 0 ? [{type: 'category', ...counts}, ...rows] : [];
  });
}
