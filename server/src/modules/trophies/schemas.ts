import {z} from 'zod';

export const TROPHY_TIERS = ['bronze', 'silver', 'gold', 'diamond'] as const;
export const TROPHY_CATEGORIES = [
  'volume',
  'performance',
  'exploration',
  'catalog',
  'season',
] as const;

const tierSchema = z.enum(TROPHY_TIERS).meta({id: 'TrophyTier'});
const categorySchema = z.enum(TROPHY_CATEGORIES).meta({id: 'TrophyCategory'});
const iconSchema = z
  .enum([
    'bolt',
    'bookmark',
    'calendar',
    'camera',
    'clapperboard',
    'clock',
    'compass',
    'crown',
    'eye',
    'flame',
    'ghost',
    'globe',
    'heart',
    'masks',
    'medal',
    'moon',
    'music',
    'pen',
    'quote',
    'rocket',
    'star',
    'target',
    'ticket',
    'tv',
  ])
  .meta({id: 'TrophyIcon'});

export const unlockedTrophySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    condition: z.string(),
    tier: tierSchema,
    icon: iconSchema,
  })
  .meta({id: 'UnlockedTrophy'});

const trophySchema = z
  .object({
    id: z.string(),
    category: categorySchema,
    tier: tierSchema,
    isSecret: z.boolean(),
    name: z.string().nullable(),
    condition: z.string().nullable(),
    icon: iconSchema.nullable(),
    progress: z
      .object({value: z.int(), threshold: z.int()})
      .meta({id: 'TrophyProgress'})
      .nullable(),
    unlockedAt: z.iso.datetime().nullable(),
  })
  .meta({
    id: 'Trophy',
    description:
      'name, condition, icon and progress are null for a locked secret trophy.',
  });

const countsShape = {unlockedCount: z.int(), totalCount: z.int()};

export const trophyRoomSchema = z
  .object({
    ...countsShape,
    tiers: z.array(
      z
        .object({tier: tierSchema, ...countsShape})
        .meta({id: 'TrophyTierCount'}),
    ),
    categories: z.array(
      z
        .object({category: categorySchema, ...countsShape})
        .meta({id: 'TrophyCategoryCount'}),
    ),
    nearlyEarned: z
      .array(trophySchema)
      .describe(
        'Within the filters, closest first. Empty after the first page.',
      ),
    items: z
      .array(trophySchema)
      .describe('Within the filters, ordered by category, then tier.'),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'TrophyRoom'});

export const trophyQuerySchema = z.object({
  category: categorySchema.optional(),
  tier: tierSchema.optional(),
  cursor: z
    .string()
    .regex(/^\d{1,5}$/)
    .optional(),
});

export type TrophyTier = z.infer<typeof tierSchema>;
export type TrophyCategory = z.infer<typeof categorySchema>;
export type TrophyIcon = z.infer<typeof iconSchema>;
export type UnlockedTrophy = z.infer<typeof unlockedTrophySchema>;
export type Trophy = z.infer<typeof trophySchema>;
export type TrophyRoom = z.infer<typeof trophyRoomSchema>;
export type TrophyQuery = z.infer<typeof trophyQuerySchema>;
