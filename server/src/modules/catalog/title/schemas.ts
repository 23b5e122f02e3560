import {z} from 'zod';
import {ratingSchema} from '../../ratings/schemas.js';
import {countrySchema} from '../countries.js';
import {genreSchema} from '../genres.js';
import {creditRoleSchema, personSummarySchema} from '../personSummary.js';
import {VIDEO_TYPES} from '../sortVideos.js';
import {streamingServiceSchema} from '../streamingServiceSummary.js';
import {titleSummarySchema} from '../titleSummary.js';

const seasonSummarySchema = z
  .object({
    seasonNumber: z.int().describe('0 holds the specials.'),
    airDate: z.iso.date().nullable(),
    episodeCount: z.int(),
  })
  .meta({id: 'SeasonSummary'});

const episodeSchema = z
  .object({
    episodeNumber: z.int(),
    name: z.string().nullable(),
    synopsis: z.string().nullable(),
    airDate: z.iso.date().nullable(),
    runtimeMinutes: z.int().nullable(),
    stillPath: z.string().nullable(),
  })
  .meta({id: 'Episode'});

export const seasonSchema = seasonSummarySchema
  .extend({episodes: z.array(episodeSchema)})
  .meta({id: 'Season'});

const titleOffersSchema = z
  .object({
    subscription: z.array(streamingServiceSchema),
    rent: z.array(streamingServiceSchema),
    buy: z.array(streamingServiceSchema),
  })
  .meta({id: 'TitleOffers'});

const castMemberSchema = personSummarySchema
  .extend({character: z.string().nullable()})
  .meta({id: 'CastMember'});

const crewMemberSchema = personSummarySchema
  .extend({roles: z.array(creditRoleSchema)})
  .meta({id: 'CrewMember'});

const videoSchema = z
  .object({
    youtubeKey: z.string(),
    name: z.string(),
    type: z.enum(VIDEO_TYPES).meta({id: 'VideoType'}),
    language: z.string(),
  })
  .meta({id: 'Video'});

const awardSchema = z
  .object({
    name: z.string(),
    year: z.int().nullable(),
    outcome: z.enum(['won', 'nominated']).meta({id: 'AwardOutcome'}),
  })
  .meta({id: 'Award'});

const sourceMaterialSchema = z
  .object({name: z.string(), authors: z.array(z.string())})
  .meta({id: 'SourceMaterial'});

const franchiseSchema = z
  .object({
    id: z.int(),
    name: z.string(),
    backdropPath: z.string().nullable(),
    titles: z.array(titleSummarySchema).describe('In release order.'),
  })
  .meta({id: 'Franchise'});

const recommendationSchema = z
  .object({
    title: titleSummarySchema,
    reason: z
      .enum(['sameFranchise', 'sharedDirector', 'genreOverlap'])
      .meta({id: 'RecommendationReason'}),
    label: z.string(),
  })
  .meta({id: 'Recommendation'});

const ratingAggregateSchema = z
  .object({count: z.int(), sum: z.int()})
  .meta({id: 'RatingAggregate'});

const titleViewerSchema = z
  .object({
    favorite: z.boolean(),
    watched: z.boolean(),
    rating: ratingSchema.nullable(),
  })
  .meta({id: 'TitleViewer'});

export const titleDetailsSchema = titleSummarySchema
  .extend({
    originalName: z.string(),
    synopsis: z.string().nullable(),
    genres: z.array(genreSchema),
    countries: z.array(countrySchema),
    ageRating: z.string().nullable(),
    seasonCount: z.int().nullable().describe('Excludes the specials.'),
    seasons: z.array(seasonSummarySchema),
    offers: titleOffersSchema,
    cast: z.array(castMemberSchema),
    crew: z.array(crewMemberSchema).describe('Directors and creators first.'),
    videos: z.array(videoSchema),
    trivia: z.array(z.string()),
    awards: z.array(awardSchema),
    sourceMaterials: z.array(sourceMaterialSchema),
    franchise: franchiseSchema.nullable(),
    galleryPaths: z.array(z.string()),
    recommendations: z.array(recommendationSchema),
    ratingAggregate: ratingAggregateSchema,
    viewer: titleViewerSchema,
    questionCount: z.int(),
  })
  .meta({id: 'TitleDetails'});

export type Season = z.infer<typeof seasonSchema>;
export type Recommendation = z.infer<typeof recommendationSchema>;
export type TitleDetails = z.infer<typeof titleDetailsSchema>;
