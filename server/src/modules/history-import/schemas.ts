import {z} from 'zod';
import {userTextSchema} from '../../http/commonSchemas.js';
import {titleIdSchema, titleSummarySchema} from '../catalog/titleSummary.js';
import {MAX_REVIEW_LENGTH, MAX_STARS} from '../ratings/saveRating.js';
import {deviceTimeSchema} from '../sync/schemas.js';
import {MAX_BATCH_SIZE, MAX_FILE_COUNT} from './limits.js';

export function isReviewWithinLimit(review: string): boolean {
  return [...review].length <= MAX_REVIEW_LENGTH;
}

const historyListSchema = z
  .enum(['watchlist', 'watched', 'favorites'])
  .meta({id: 'HistoryList'});

const dateOrderSchema = z
  .enum(['dayFirst', 'monthFirst'])
  .meta({id: 'DateOrder'});

const historyFileSchema = z
  .object({
    path: userTextSchema.max(500),
    text: z.string(),
    list: historyListSchema.optional().describe('Answers an ambiguity.'),
    dateOrder: dateOrderSchema.optional().describe('Answers an ambiguity.'),
  })
  .meta({id: 'HistoryFile'});

export const historyUploadSchema = z
  .object({files: z.array(historyFileSchema).min(1).max(MAX_FILE_COUNT)})
  .meta({id: 'HistoryUpload'});

const historyRatingSchema = z
  .object({
    stars: z.int().min(1).max(MAX_STARS),
    review: userTextSchema
      .refine(
        isReviewWithinLimit,
        `review must have at most ${MAX_REVIEW_LENGTH} code points`,
      )
      .nullable(),
    createdAt: deviceTimeSchema,
    updatedAt: deviceTimeSchema,
  })
  .meta({id: 'HistoryRating'});

/** What the files say about one title. A null time means that it is not in that list. */
const historyActivitySchema = z
  .object({
    listedAt: deviceTimeSchema.nullable(),
    watchedAt: deviceTimeSchema.nullable(),
    favoritedAt: deviceTimeSchema.nullable(),
    rating: historyRatingSchema.nullable(),
    isBackup: z.boolean().describe('A backup also restores later removals.'),
  })
  .meta({id: 'HistoryActivity'});

const historyEntrySchema = z
  .object({titleId: titleIdSchema, activity: historyActivitySchema})
  .meta({id: 'HistoryEntry'});

export const historyBatchSchema = z
  .object({entries: z.array(historyEntrySchema).max(MAX_BATCH_SIZE)})
  .meta({id: 'HistoryBatch'});

export const historyCountsSchema = z
  .object({
    watchlist: z.int(),
    watched: z.int(),
    favorites: z.int(),
    ratings: z.int(),
    keptRatings: z.int().describe('Titles whose existing rating stays.'),
    keptRemovals: z.int().describe('Items removed after the date in the file.'),
  })
  .meta({id: 'HistoryCounts'});

const unmatchedEntrySchema = z
  .object({
    name: z.string(),
    year: z.int().nullable(),
    activity: historyActivitySchema,
    candidates: z.array(titleSummarySchema),
  })
  .meta({id: 'UnmatchedHistoryEntry'});

export const warningTypeSchema = z
  .enum([
    'reviewTooLong',
    'reviewWithoutRating',
    'multipleReviews',
    'invalidRating',
    'invalidDate',
  ])
  .meta({id: 'HistoryWarningType'});

const historyWarningSchema = z
  .object({type: warningTypeSchema, titleNames: z.array(z.string())})
  .meta({id: 'HistoryWarning'});

const historyPreviewSchema = z
  .object({
    status: z.literal('ready'),
    matchedCount: z.int(),
    sampleTitles: z.array(titleSummarySchema),
    entries: z
      .array(historyEntrySchema)
      .describe('The matched titles that add something to the account.'),
    counts: historyCountsSchema,
    unmatchedEntries: z.array(unmatchedEntrySchema),
    skippedEpisodeCount: z.int(),
    unnamedRowCount: z.int(),
    warnings: z.array(historyWarningSchema),
  })
  .meta({id: 'HistoryPreview'});

const historyAmbiguitySchema = z
  .object({
    status: z.literal('ambiguous'),
    fileIndex: z.int(),
    missingField: z.enum(['list', 'dateOrder']),
    message: z.string(),
  })
  .meta({id: 'HistoryAmbiguity'});

export const historyAnalysisSchema = z
  .discriminatedUnion('status', [historyPreviewSchema, historyAmbiguitySchema])
  .meta({id: 'HistoryAnalysis'});

export type HistoryList = z.infer<typeof historyListSchema>;
export type DateOrder = z.infer<typeof dateOrderSchema>;
export type HistoryFile = z.infer<typeof historyFileSchema>;
export type HistoryActivity = z.infer<typeof historyActivitySchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type HistoryCounts = z.infer<typeof historyCountsSchema>;
export type UnmatchedEntry = z.infer<typeof unmatchedEntrySchema>;
export type WarningType = z.infer<typeof warningTypeSchema>;
export type HistoryWarning = z.infer<typeof historyWarningSchema>;
export type HistoryPreview = z.infer<typeof historyPreviewSchema>;
export type HistoryAmbiguity = z.infer<typeof historyAmbiguitySchema>;
export type HistoryAnalysis = z.infer<typeof historyAnalysisSchema>;
