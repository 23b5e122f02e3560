import {z} from 'zod';
import {genreSchema} from '../catalog/genres.js';
import {titleSummarySchema} from '../catalog/titleSummary.js';
import {progressSchema} from '../progress/schemas.js';
import {unlockedTrophySchema} from '../trophies/schemas.js';

const accuracySchema = z
  .object({answerCount: z.int(), correctCount: z.int(), percent: z.int()})
  .meta({id: 'Accuracy'});

const genreAccuracySchema = z
  .object({genre: genreSchema, accuracy: accuracySchema})
  .meta({id: 'GenreAccuracy'});

const heatMapSchema = z
  .object({
    startDate: z.iso.date().describe('A Monday.'),
    matchCounts: z
      .array(z.int())
      .describe('Finished matches per day, from startDate to today.'),
  })
  .meta({id: 'HeatMap'});

const titleListSchema = z
  .object({
    count: z.int(),
    recentItems: z
      .array(
        z
          .object({
            title: titleSummarySchema,
            stars: z.int().nullable().describe('Set in ratings only.'),
          })
          .meta({id: 'ProfileListItem'}),
      )
      .describe('Newest first.'),
  })
  .meta({id: 'ProfileList'});

export const profileSchema = z
  .object({
    displayName: z.string(),
    progress: progressSchema,
    accuracy: accuracySchema
      .nullable()
      .describe('Null before the first answer.'),
    matchCount: z.int(),
    heatMap: heatMapSchema,
    bestGenres: z.array(genreAccuracySchema),
    ratings: titleListSchema,
    watched: titleListSchema,
    favorites: titleListSchema,
    trophyCount: z.int(),
    latestTrophies: z.array(unlockedTrophySchema),
  })
  .meta({id: 'Profile'});

export type Accuracy = z.infer<typeof accuracySchema>;
export type GenreAccuracy = z.infer<typeof genreAccuracySchema>;
export type ProfileList = z.infer<typeof titleListSchema>;
export type Profile = z.infer<typeof profileSchema>;
