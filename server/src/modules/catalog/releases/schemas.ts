import {z} from 'zod';
import {offsetPageQuerySchema} from '../../../http/paging.js';
import {titleSummarySchema} from '../titleSummary.js';

export const releaseQuerySchema = offsetPageQuerySchema.extend({
  sort: z.enum(['popularity', 'date']).default('popularity'),
});

export type ReleaseQuery = z.infer<typeof releaseQuerySchema>;

export const releasePageSchema = z
  .object({
    startDate: z.iso
      .date()
      .describe('The Monday of the current week in Brazil.'),
    endDate: z.iso.date(),
    items: z.array(titleSummarySchema),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'ReleasePage'});

export type ReleasePage = z.infer<typeof releasePageSchema>;
