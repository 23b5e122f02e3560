import {z} from 'zod';
import {countrySchema} from '../countries.js';
import {genreSchema} from '../genres.js';
import {streamingServiceSchema} from '../streamingServiceSummary.js';
import {titleSummarySchema} from '../titleSummary.js';

const genreEntrySchema = genreSchema
  .extend({titleCount: z.int()})
  .meta({id: 'GenreIndexEntry'});

const decadeEntrySchema = z
  .object({
    decade: z.int().describe('Its first year, such as 1980.'),
    titleCount: z.int(),
  })
  .meta({id: 'DecadeIndexEntry'});

const countryEntrySchema = countrySchema
  .extend({titleCount: z.int()})
  .meta({id: 'CountryIndexEntry'});

const dramaIndexSchema = z
  .object({titleCount: z.int(), countries: z.array(countryEntrySchema)})
  .meta({id: 'DramaIndex'});

const franchiseSummarySchema = z
  .object({
    id: z.int(),
    name: z.string(),
    backdropPath: z.string().nullable(),
    titleCount: z.int(),
    startYear: z.int().nullable(),
    endYear: z.int().nullable(),
  })
  .meta({id: 'FranchiseSummary'});

export const franchisePageSchema = z
  .object({
    items: z.array(franchiseSummarySchema),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'FranchisePage'});

export const catalogIndexesSchema = z
  .object({
    genres: z.array(genreEntrySchema),
    decades: z.array(decadeEntrySchema),
    countries: z.array(countryEntrySchema),
    dramas: dramaIndexSchema,
    streamingServices: z.array(streamingServiceSchema),
    trending: z.array(titleSummarySchema),
  })
  .meta({id: 'CatalogIndexes'});

export type FranchisePage = z.infer<typeof franchisePageSchema>;
export type CatalogIndexes = z.infer<typeof catalogIndexesSchema>;
