import {z} from 'zod';
import {userTextSchema} from '../../http/commonSchemas.js';
import {titleIdSchema, titleSummarySchema} from '../catalog/titleSummary.js';
import {deviceTimeSchema, optionalEditTimesSchema} from '../sync/schemas.js';

export const titleParamsSchema = z.object({titleId: titleIdSchema});

export const interactionChangeSchema = z
  .object({
    clientTimestamp: deviceTimeSchema,
    updatedAt: deviceTimeSchema,
    favorite: z.boolean().optional(),
    watched: z.boolean().optional(),
  })
  .meta({id: 'InteractionChange'});

/** `saveRating` checks the limits, because each has a message of its own. */
export const ratingChangeSchema = z
  .object({
    titleId: titleIdSchema,
    stars: z.number().describe('An integer from 1 to 5.'),
    review: userTextSchema.nullish().describe('At most 2,000 code points.'),
    ...optionalEditTimesSchema.shape,
  })
  .meta({id: 'RatingChange'});

export const ratingSchema = z
  .object({
    stars: z.int(),
    review: z.string().nullable(),
    updatedAt: z.iso.datetime(),
  })
  .meta({id: 'Rating'});

const libraryListSchema = z
  .enum(['ratings', 'watched', 'favorites'])
  .meta({id: 'LibraryList'});

export const libraryParamsSchema = z.object({list: libraryListSchema});

export const libraryQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,13}_(movie|series):\d{1,9}$/)
    .optional(),
});

const libraryItemSchema = z
  .object({title: titleSummarySchema, rating: ratingSchema.nullable()})
  .meta({id: 'LibraryItem'});

export const libraryPageSchema = z
  .object({
    items: z.array(libraryItemSchema),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'LibraryPage'});

export type InteractionChange = z.infer<typeof interactionChangeSchema>;
export type RatingChange = z.infer<typeof ratingChangeSchema>;
export type Rating = z.infer<typeof ratingSchema>;
export type LibraryList = z.infer<typeof libraryListSchema>;
export type LibraryPage = z.infer<typeof libraryPageSchema>;
