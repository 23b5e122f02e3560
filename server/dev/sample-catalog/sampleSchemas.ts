import {z} from 'zod';

const localizedText = z.strictObject({
  pt: z.string(),
  en: z.string(),
  es: z.string(),
});
const hexColor = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
const providerIds = z.array(z.int()).default([]);

export const artworkSchema = z.strictObject({
  light: z.enum(['disc', 'ringedDisc', 'arch', 'beam']),
  terrain: z.enum(['dunes', 'sea', 'peaks', 'forest', 'skyline']),
  /** An icon name in `@iconify-json/game-icons`. */
  motif: z.string(),
  /** Top of the sky, middle of the sky, light source, darkest terrain layer. */
  colors: z.tuple([hexColor, hexColor, hexColor, hexColor]),
  typeface: z.enum(['serif', 'smallCaps', 'condensed', 'wide']),
});

/** `id` is the TMDB person id; without one, an id is derived from the name. */
const personReference = z.strictObject({
  id: z.int().optional(),
  name: z.string(),
  gender: z.enum(['female', 'male', 'nonBinary']),
});

const sampleSeasonSchema = z.strictObject({
  seasonNumber: z.int(),
  airDate: z.iso.date(),
  episodeCount: z.int(),
  /** The first episodes, in order; the remaining ones have only a number. */
  episodes: z
    .array(
      z.strictObject({name: localizedText, synopsis: localizedText.optional()}),
    )
    .default([]),
});

export const sampleTitleSchema = z.strictObject({
  /** `movie:603` or `series:1396`, with the TMDB id. */
  id: z.string().regex(/^(movie|series):\d+$/),
  originalName: z.string(),
  originalLanguage: z.string(),
  name: localizedText,
  synopsis: localizedText,
  releaseDate: z.iso.date().optional(),
  releaseDateBR: z.iso.date().optional(),
  /** Invented titles only: both release dates, as an offset from today. */
  releaseOffsetDays: z.int().optional(),
  runtimeMinutes: z.int(),
  ageRating: z.enum(['L', '10', '12', '14', '16', '18']),
  genreIds: z.array(z.int()).min(1),
  countryCodes: z.array(z.string().length(2)).min(1),
  voteCount: z.int(),
  popularity: z.number(),
  budget: z.int().optional(),
  revenue: z.int().optional(),
  imdbId: z.string().optional(),
  franchiseId: z.int().optional(),
  youtubeTrailerKey: z.string().optional(),
  /** Directors of a movie, creators of a series. */
  directors: z.array(personReference).min(1),
  /** `job` is a TMDB job name, such as `Screenplay`. */
  crew: z.array(personReference.extend({job: z.string()})).default([]),
  cast: z.array(personReference.extend({character: z.string()})).min(5),
  /** TMDB provider ids. */
  offers: z.strictObject({
    subscription: providerIds,
    rent: providerIds,
    buy: providerIds,
  }),
  seasons: z.array(sampleSeasonSchema).default([]),
  /** `award` is a key of `awards.yaml`. */
  awards: z
    .array(
      z.strictObject({
        award: z.string(),
        year: z.int(),
        outcome: z.enum(['won', 'nominated']),
      }),
    )
    .default([]),
  sourceMaterial: z
    .strictObject({name: localizedText, author: z.string()})
    .optional(),
  filmingLocations: z.array(localizedText).default([]),
  narrativeLocations: z.array(localizedText).default([]),
  /** Rows for the editors' trivia table. */
  trivia: z.array(localizedText).default([]),
  artwork: artworkSchema,
});

export const sampleAwardsSchema = z.record(z.string(), localizedText);

export const sampleFranchiseSchema = z.strictObject({
  id: z.int(),
  name: localizedText,
});

/** Details of a person whom the titles reference by the same `name`. */
export const samplePersonSchema = z.strictObject({
  name: z.string(),
  birthday: z.iso.date(),
  deathday: z.iso.date().optional(),
  birthplace: z.string().optional(),
  biography: localizedText.optional(),
});

export type Artwork = z.infer<typeof artworkSchema>;
export type SampleTitle = z.infer<typeof sampleTitleSchema>;
export type SampleFranchise = z.infer<typeof sampleFranchiseSchema>;
export type SamplePerson = z.infer<typeof samplePersonSchema>;
