import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type {LocalizedText} from '../../i18n/locale.js';
import type {
  Award,
  Episode,
  SourceMaterial,
  Video,
} from '../../modules/catalog/catalogTypes.js';
import {localizedText} from '../columns.js';

export const TITLE_TYPES = ['movie', 'series'] as const;
export const OFFER_TYPES = ['subscription', 'rent', 'buy'] as const;
export const GENDERS = ['unknown', 'female', 'male', 'nonBinary'] as const;
export const CREDIT_ROLES = [
  'cast',
  'director',
  'creator',
  'writer',
  'producer',
  'composer',
  'cinematographer',
  'editor',
] as const;

/** The columns that lists and filters read; `title_details` holds the rest. */
export const titles = pgTable(
  'titles',
  {
    /** `movie:603` or `series:1396`: TMDB numbers movies and series separately. */
    id: text().primaryKey(),
    type: text({enum: TITLE_TYPES}).notNull(),
    isDrama: boolean().notNull().default(false),
    name: localizedText().notNull(),
    originalName: text().notNull(),
    originalLanguage: text().notNull(),
    year: integer(),
    releaseDate: date(),
    releaseDateBR: date(),
    genreIds: integer().array().notNull().default([]),
    countryCodes: text().array().notNull().default([]),
    runtimeMinutes: integer(),
    /** Excludes season 0, the specials. */
    seasonCount: integer(),
    posterPath: text(),
    backdropPath: text(),
    popularity: real().notNull().default(0),
    voteCount: integer().notNull().default(0),
    franchiseId: integer(),
    imdbId: text(),
    fetchedAt: timestamp({withTimezone: true}).notNull(),
    /** Set when TMDB deletes the title. The row stays for the users' lists that reference it. */
    deletedAt: timestamp({withTimezone: true}),
  },
  table => [
    index('titles_franchise').on(table.franchiseId),
    index('titles_popularity')
      .on(table.popularity.desc(), table.id)
      .where(sql`deleted_at IS NULL`),
    index('titles_imdb').on(table.imdbId),
    index('titles_release_date_br').on(table.releaseDateBR),
    index('titles_fetched_at').on(table.fetchedAt),
  ],
);

export const titleDetails = pgTable('title_details', {
  titleId: text()
    .primaryKey()
    .references(() => titles.id),
  synopsis: localizedText(),
  alternativeNames: text().array().notNull().default([]),
  ageRating: text(),
  videos: jsonb().$type<Video[]>().notNull().default([]),
  galleryPaths: text().array().notNull().default([]),
  budget: bigint({mode: 'number'}),
  revenue: bigint({mode: 'number'}),
});

/** Facts from Wikidata, stored apart so that a TMDB refresh never erases them. */
export const titleFacts = pgTable('title_facts', {
  titleId: text()
    .primaryKey()
    .references(() => titles.id),
  awards: jsonb().$type<Award[]>().notNull().default([]),
  sourceMaterials: jsonb().$type<SourceMaterial[]>().notNull().default([]),
  filmingLocations: jsonb().$type<LocalizedText[]>().notNull().default([]),
  narrativeLocations: jsonb().$type<LocalizedText[]>().notNull().default([]),
  fetchedAt: timestamp({withTimezone: true}).notNull(),
});

export const seasons = pgTable(
  'seasons',
  {
    titleId: text()
      .notNull()
      .references(() => titles.id),
    seasonNumber: integer().notNull(),
    airDate: date(),
    episodeCount: integer().notNull(),
    episodes: jsonb().$type<Episode[]>().notNull().default([]),
  },
  table => [primaryKey({columns: [table.titleId, table.seasonNumber]})],
);

export const franchises = pgTable('franchises', {
  id: integer().primaryKey(),
  name: localizedText().notNull(),
  backdropPath: text(),
  /** Null until the name's translations have been fetched. */
  fetchedAt: timestamp({withTimezone: true}),
});

export const people = pgTable(
  'people',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    gender: text({enum: GENDERS}).notNull().default('unknown'),
    profilePath: text(),
    popularity: real().notNull().default(0),
    biography: localizedText(),
    birthday: date(),
    deathday: date(),
    birthplace: text(),
    /** Null until the biography and birthday have been fetched. */
    detailsFetchedAt: timestamp({withTimezone: true}),
  },
  table => [
    index('people_birthday')
      .on(
        sql`(extract(month FROM birthday) * 100 + extract(day FROM birthday))`,
        table.popularity.desc(),
      )
      .where(sql`birthday IS NOT NULL AND deathday IS NULL`),
  ],
);

export const credits = pgTable(
  'credits',
  {
    titleId: text().notNull(),
    personId: integer().notNull(),
    role: text({enum: CREDIT_ROLES}).notNull(),
    /** As TMDB writes it, such as "Woody (voice)". */
    character: text(),
    billingOrder: integer().notNull().default(0),
  },
  table => [
    primaryKey({columns: [table.titleId, table.role, table.personId]}),
    index('credits_person').on(table.personId, table.role),
  ],
);

/** One brand, such as `netflix`, for all of its TMDB provider ids. */
export const streamingServices = pgTable('streaming_services', {
  id: text().primaryKey(),
  name: text().notNull(),
  logoPath: text(),
  displayPriority: integer().notNull().default(0),
});

/** Brazilian offers only. */
export const offers = pgTable(
  'offers',
  {
    titleId: text()
      .notNull()
      .references(() => titles.id),
    type: text({enum: OFFER_TYPES}).notNull(),
    streamingServiceId: text()
      .notNull()
      .references(() => streamingServices.id),
  },
  table => [
    primaryKey({
      columns: [table.titleId, table.type, table.streamingServiceId],
    }),
    index('offers_subscription_service')
      .on(table.streamingServiceId, table.titleId)
      .where(sql`type = 'subscription'`),
  ],
);

export const trendingTitles = pgTable('trending_titles', {
  position: integer().primaryKey(),
  titleId: text()
    .notNull()
    .references(() => titles.id),
});

export type TitleRow = typeof titles.$inferSelect;
export type PersonRow = typeof people.$inferSelect;
