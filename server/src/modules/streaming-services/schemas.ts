import {z} from 'zod';
import {streamingServiceSchema} from '../catalog/streamingServiceSummary.js';
import {titleSummarySchema} from '../catalog/titleSummary.js';

export const streamingServiceListSchema = z
  .object({items: z.array(streamingServiceSchema)})
  .meta({id: 'StreamingServiceList'});

export const streamingServiceDetailsSchema = streamingServiceSchema
  .extend({
    highlights: z.array(titleSummarySchema),
    items: z.array(titleSummarySchema),
    nextCursor: z
      .string()
      .nullable()
      .describe('Continues in `GET /search` with this `streamingServiceId`.'),
  })
  .meta({id: 'StreamingServiceDetails'});

const serviceCoverageSchema = z
  .object({
    streamingService: streamingServiceSchema,
    titleCount: z.int(),
    titles: z
      .array(titleSummarySchema)
      .describe('The most recently listed; can be fewer than `titleCount`.'),
  })
  .meta({id: 'ServiceCoverage'});

export const subscriptionAdviceSchema = z
  .object({
    unwatchedTitleCount: z.int(),
    coveredTitleCount: z
      .int()
      .describe("The unwatched listed titles on the user's own services."),
    suggestions: z
      .array(serviceCoverageSchema)
      .describe(
        "Other services, ranked by the titles that the user's own lack.",
      ),
    ownServices: z
      .array(serviceCoverageSchema)
      .describe('Includes those whose `titleCount` is 0.'),
  })
  .meta({id: 'SubscriptionAdvice'});

export type StreamingServiceDetails = z.infer<
  typeof streamingServiceDetailsSchema
>;
export type SubscriptionAdvice = z.infer<typeof subscriptionAdviceSchema>;
