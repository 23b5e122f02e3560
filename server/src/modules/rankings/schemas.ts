import {z} from 'zod';
import {isValidPeriod} from './periods.js';

export const rankingParamsSchema = z.object({
  period: z
    .string()
    .refine(
      isValidPeriod,
      'period must be global, weekly, monthly, an ISO week (2027-W02) or a month (2027-01)',
    )
    .describe(
      '`global`, `weekly`, `monthly`, or a key such as `2027-W02` or `2027-01`.',
    ),
});

export const rankingQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}_\d{1,15}$/)
    .optional(),
});

const rankingEntrySchema = z
  .object({
    id: z.int(),
    position: z.int().describe('Equal points share a position.'),
    displayName: z.string().nullable().describe('Null for a deleted account.'),
    points: z.int(),
    isCurrentUser: z.boolean(),
  })
  .meta({id: 'RankingEntry'});

export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const rankingStripSchema = z
  .object({
    above: rankingEntrySchema
      .nullable()
      .describe('The nearest entry with more points.'),
    currentUser: rankingEntrySchema
      .nullable()
      .describe('Null while the user has no points.'),
    below: rankingEntrySchema
      .nullable()
      .describe('The nearest entry with fewer points.'),
  })
  .meta({id: 'RankingStrip'});

export type RankingStrip = z.infer<typeof rankingStripSchema>;

const pinnedRankingEntrySchema = z
  .object({
    ...rankingEntrySchema.shape,
    nextPosition: z.int().nullable().describe('Null in first position.'),
    pointsToNextPosition: z.int().nullable(),
  })
  .meta({id: 'PinnedRankingEntry'});

export const rankingSchema = z
  .object({
    period: z.string(),
    endsAt: z.iso.datetime().nullable().describe('Null for the global period.'),
    items: z.array(rankingEntrySchema),
    nextCursor: z.string().nullable(),
    currentUser: pinnedRankingEntrySchema
      .nullable()
      .describe('Null while the user has no points.'),
  })
  .meta({id: 'Ranking'});

export type Ranking = z.infer<typeof rankingSchema>;
