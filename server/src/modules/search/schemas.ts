import {z} from 'zod';
import {userTextSchema} from '../../http/commonSchemas.js';
import {personSummarySchema} from '../catalog/personSummary.js';
import {streamingServiceIdSchema} from '../catalog/streamingServiceSummary.js';
import {titleSummarySchema} from '../catalog/titleSummary.js';

export const PAGE_SIZE = 20;
const MAX_QUERY_LENGTH = 200;
const MAX_CURSOR_LENGTH = 4000;
const MAX_SERVICE_LIST_LENGTH = 4000;

const tmdbIdSchema = z.coerce.number().pipe(z.int32().positive());
const yearSchema = z.coerce.number().int().min(1800).max(2200);

const streamingServiceIdsSchema = z
  .string()
  .max(MAX_SERVICE_LIST_LENGTH)
  .refine(
    ids =>
      ids
        .split(',')
        .every(id => streamingServiceIdSchema.safeParse(id).success),
    'must be comma-separated streaming service ids',
  )
  .describe('One id, or several separated by commas to match any of them');

const searchFiltersSchema = z.object({
  type: z
    .enum(['movie', 'series', 'drama'])
    .meta({id: 'SearchType', description: '`series` includes dramas'})
    .optional(),
  genre: tmdbIdSchema.optional(),
  year: yearSchema.optional(),
  decade: yearSchema.multipleOf(10).optional(),
  country: z
    .string()
    .regex(/^[A-Za-z]{2}$/)
    .toUpperCase()
    .optional(),
  streamingServiceId: streamingServiceIdsSchema.optional(),
  franchiseId: tmdbIdSchema.optional(),
});

const searchSortSchema = z
  .enum(['popularity', 'newest', 'oldest', 'name'])
  .meta({
    id: 'SearchSort',
    description: 'Applies when `query` is empty; the default is `popularity`',
  });

export const searchRequestSchema = z.object({
  query: userTextSchema.max(MAX_QUERY_LENGTH).optional(),
  ...searchFiltersSchema.shape,
  sort: searchSortSchema.optional(),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

const personResultSchema = z
  .object(personSummarySchema.shape)
  .meta({id: 'PersonResult'});

export const searchResultsSchema = z
  .object({
    items: z.array(titleSummarySchema),
    people: z.array(personResultSchema).meta({
      description: 'Filled on the first page of a query with no filters',
    }),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'SearchResults'});

export type SearchFilters = z.infer<typeof searchFiltersSchema>;
export type SearchRequest = z.infer<typeof searchRequestSchema>;
export type PersonResult = z.infer<typeof personResultSchema>;
export type SearchResults = z.infer<typeof searchResultsSchema>;
export type TitlePage = Omit<SearchResults, 'people'>;
