import {z} from 'zod';
import {WATCHLIST_STATES} from '../../db/schema/watchlist.js';
import {streamingServiceSchema} from '../catalog/streamingServiceSummary.js';
import {titleIdSchema, titleSummarySchema} from '../catalog/titleSummary.js';
import {deviceTimeSchema} from '../sync/schemas.js';

const MAX_CHANGES_PER_UPLOAD = 10_000;

const watchlistChangeSchema = z
  .object({
    titleId: titleIdSchema,
    deleted: z.boolean(),
    updatedAt: deviceTimeSchema,
  })
  .meta({id: 'WatchlistChange'});

export const watchlistUploadSchema = z
  .object({
    clientTimestamp: deviceTimeSchema.describe(
      "The device's time when it sends this attempt.",
    ),
    changes: z.array(watchlistChangeSchema).max(MAX_CHANGES_PER_UPLOAD),
  })
  .meta({id: 'WatchlistUpload'});

export const watchlistQuerySchema = z.object({
  since: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('The revision of the previous response.'),
});

const watchlistItemSchema = z
  .object({
    titleId: z.string(),
    state: z.enum(WATCHLIST_STATES).meta({id: 'WatchlistItemState'}),
    deleted: z.boolean(),
    addedAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    title: titleSummarySchema,
    streamingServices: z.array(streamingServiceSchema),
    availableSince: z.iso
      .date()
      .nullable()
      .describe('The Brazil date on which it arrived while listed.'),
    releaseDateBR: z.iso.date().nullable(),
    hasRentOrBuy: z.boolean(),
  })
  .meta({id: 'WatchlistItem'});

export const watchlistDeltaSchema = z
  .object({revision: z.int(), items: z.array(watchlistItemSchema)})
  .meta({id: 'WatchlistDelta'});

export type WatchlistUpload = z.infer<typeof watchlistUploadSchema>;
export type WatchlistItem = z.infer<typeof watchlistItemSchema>;
export type WatchlistDelta = z.infer<typeof watchlistDeltaSchema>;
