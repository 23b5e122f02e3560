import {z} from 'zod';
import {titleSummarySchema} from '../titleSummary.js';

export const releasePageSchema = z
  .object({
    startDate: z.iso
      .date()
      .describe('The Monday of the current week in Brazil.'),
    endDate: z.iso.date(),
    items: z.array(titleSummarySchema).describe('The most popular first.'),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'ReleasePage'});

export type ReleasePage = z.infer<typeof releasePageSchema>;
