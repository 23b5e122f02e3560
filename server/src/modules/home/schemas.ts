import {z} from 'zod';
import {genreSchema} from '../catalog/genres.js';
import {birthdaySchema} from '../catalog/people/schemas.js';
import {streamingServiceSchema} from '../catalog/streamingServiceSummary.js';
import {titleSummarySchema} from '../catalog/titleSummary.js';
import {dailyQuizSchema} from '../matches/getDailyQuiz.js';
import {unfinishedMatchSchema} from '../matches/getUnfinishedMatch.js';
import {progressSchema} from '../progress/schemas.js';
import {storySummarySchema} from '../stories/schemas.js';

const trailerSchema = z
  .object({
    title: titleSummarySchema,
    genres: z.array(genreSchema),
    youtubeKey: z.string(),
  })
  .meta({id: 'Trailer'});

export const homeSchema = z
  .object({
    date: z.iso.date().describe('Today in Brazil.'),
    trailers: z.array(trailerSchema),
    weekReleases: z.array(titleSummarySchema),
    todayReleases: z.array(titleSummarySchema),
    trending: z.array(titleSummarySchema),
    birthdays: z.array(birthdaySchema),
    streamingServices: z.array(streamingServiceSchema),
    stories: z.array(storySummarySchema),
    progress: progressSchema,
    dailyQuiz: dailyQuizSchema,
    unfinishedMatch: unfinishedMatchSchema.nullable(),
    lastTitle: titleSummarySchema.nullable(),
    unreadNotificationCount: z.int(),
  })
  .meta({id: 'Home'});

export type Trailer = z.infer<typeof trailerSchema>;
export type Home = z.infer<typeof homeSchema>;
