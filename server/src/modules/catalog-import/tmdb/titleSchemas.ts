import {z} from 'zod';
import {
  createListSchema,
  optionalAmount,
  optionalCount,
  optionalDate,
  optionalText,
  popularitySchema,
  requiredText,
} from './fieldSchemas.js';
import {
  collectionSchema,
  translationsSchema,
  watchProvidersSchema,
} from './resourceSchemas.js';

const creditedPersonSchema = z.object({
  id: z.int32(),
  name: requiredText,
  gender: optionalCount,
  profile_path: optionalText,
  popularity: popularitySchema,
});
const characterSchema = z.object({character: optionalText});
const jobSchema = z.object({job: z.string()});
const countrySchema = z.object({iso_3166_1: requiredText});
const alternativeTitlesSchema = createListSchema(
  countrySchema.extend({title: requiredText}),
);

const videoSchema = z.object({
  site: z.literal('YouTube'),
  key: z.string().regex(/^[\w-]+$/),
  name: requiredText,
  type: z.string(),
  official: z.boolean().default(false),
  iso_639_1: requiredText,
});

const releaseSchema = z.object({
  type: z.int(),
  release_date: optionalDate,
  certification: optionalText,
});

const titleSchema = z.object({
  id: z.int32(),
  adult: z.boolean().nullish(),
  softcore: z.boolean().nullish(),
  original_language: optionalText,
  overview: optionalText,
  poster_path: optionalText,
  backdrop_path: optionalText,
  popularity: popularitySchema,
  vote_count: optionalCount,
  genres: createListSchema(z.object({id: z.int32()})),
  origin_country: createListSchema(requiredText),
  production_countries: createListSchema(countrySchema),
  translations: translationsSchema,
  credits: z
    .object({
      cast: createListSchema(
        creditedPersonSchema.extend(characterSchema.shape),
      ),
      crew: createListSchema(creditedPersonSchema.extend(jobSchema.shape)),
    })
    .optional(),
  videos: z.object({results: createListSchema(videoSchema)}).optional(),
  images: z
    .object({backdrops: createListSchema(z.object({file_path: requiredText}))})
    .optional(),
  external_ids: z.object({imdb_id: optionalText}).optional(),
  'watch/providers': watchProvidersSchema.optional().catch(undefined),
});

export const movieSchema = z.compile(
  titleSchema.extend({
    title: optionalText,
    original_title: requiredText,
    release_date: optionalDate,
    runtime: optionalCount,
    budget: optionalAmount,
    revenue: optionalAmount,
    imdb_id: optionalText,
    belongs_to_collection: collectionSchema.nullish().catch(null),
    alternative_titles: z.object({titles: alternativeTitlesSchema}).optional(),
    release_dates: z
      .object({
        results: createListSchema(
          countrySchema.extend({
            release_dates: createListSchema(releaseSchema),
          }),
        ),
      })
      .optional(),
  }),
);

export const seriesSchema = z.compile(
  titleSchema.extend({
    name: optionalText,
    original_name: requiredText,
    type: optionalText,
    first_air_date: optionalDate,
    episode_run_time: createListSchema(z.int32().positive()),
    last_episode_to_air: z.object({runtime: optionalCount}).nullish(),
    created_by: createListSchema(creditedPersonSchema),
    seasons: createListSchema(
      z.object({
        season_number: z.int32(),
        air_date: optionalDate,
        episode_count: optionalCount,
      }),
    ),
    aggregate_credits: z
      .object({
        cast: createListSchema(
          creditedPersonSchema.extend({
            roles: createListSchema(characterSchema),
          }),
        ),
        crew: createListSchema(
          creditedPersonSchema.extend({
            jobs: createListSchema(jobSchema),
            total_episode_count: z.int().default(0),
          }),
        ),
      })
      .optional(),
    alternative_titles: z.object({results: alternativeTitlesSchema}).optional(),
    content_ratings: z
      .object({
        results: createListSchema(countrySchema.extend({rating: optionalText})),
      })
      .optional(),
  }),
);

export type TmdbCreditedPerson = z.infer<typeof creditedPersonSchema>;
export type TmdbRelease = z.infer<typeof releaseSchema>;
export type TmdbTitle = z.infer<typeof titleSchema>;
export type TmdbCredits = NonNullable<TmdbTitle['credits']>;
export type TmdbMovie = z.infer<typeof movieSchema>;
export type TmdbSeries = z.infer<typeof seriesSchema>;
