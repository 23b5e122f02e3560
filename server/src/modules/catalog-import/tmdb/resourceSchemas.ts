import {z} from 'zod';
import {
  createListSchema,
  optionalCount,
  optionalDate,
  optionalText,
  popularitySchema,
  requiredText,
} from './fieldSchemas.js';

export const translationsSchema = z
  .object({
    translations: createListSchema(
      z.object({
        iso_639_1: z.string(),
        iso_3166_1: z.string(),
        data: z.object({
          title: optionalText,
          name: optionalText,
          overview: optionalText,
          biography: optionalText,
        }),
      }),
    ),
  })
  .optional()
  .transform(appended => appended?.translations ?? []);

const providerSchema = z.object({
  provider_id: z.int32(),
  provider_name: requiredText,
  logo_path: optionalText,
  display_priority: optionalCount,
});

/** Strict about its items, because a dropped provider would read as a title leaving a service. */
const providerListSchema = z.array(providerSchema).default([]);

export const watchProvidersSchema = z.object({
  results: z.object({
    BR: z
      .object({
        flatrate: providerListSchema,
        rent: providerListSchema,
        buy: providerListSchema,
      })
      .optional(),
  }),
});

export const seasonSchema = z.compile(
  z.object({
    episodes: createListSchema(
      z.object({
        episode_number: z.int32(),
        name: optionalText,
        overview: optionalText,
        air_date: optionalDate,
        runtime: optionalCount,
        still_path: optionalText,
      }),
    ),
  }),
);

export const collectionSchema = z.object({
  id: z.int32(),
  name: requiredText,
  backdrop_path: optionalText,
  translations: translationsSchema,
});

export const personSchema = z.object({
  id: z.int32(),
  biography: optionalText,
  birthday: optionalDate,
  deathday: optionalDate,
  place_of_birth: optionalText,
  translations: translationsSchema,
});

export const trendingSchema = z.object({
  results: createListSchema(
    z.object({id: z.int32(), media_type: z.enum(['movie', 'tv'])}),
  ),
});

export const changesSchema = z.object({
  results: createListSchema(z.object({id: z.int32()})),
  total_pages: z.int(),
});

export const exportEntrySchema = z.object({
  id: z.int32(),
  popularity: popularitySchema,
  adult: z.boolean().nullish(),
  video: z.boolean().nullish(),
});

export type TmdbTranslation = z.infer<typeof translationsSchema>[number];
export type TmdbProvider = z.infer<typeof providerSchema>;
export type TmdbWatchProviders = z.infer<typeof watchProvidersSchema>;
export type TmdbEpisode = z.infer<typeof seasonSchema>['episodes'][number];
export type TmdbCollection = z.infer<typeof collectionSchema>;
export type TmdbPerson = z.infer<typeof personSchema>;
export type ExportEntry = z.infer<typeof exportEntrySchema>;
