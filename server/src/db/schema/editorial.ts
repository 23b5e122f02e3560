import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

// Editors write these tables with SQL. They have no foreign key to `titles`,
// because a row can precede the import of its title.

export const STORY_ID_PATTERN = /^[A-Za-z0-9_-]{1,120}$/;

export const stories = pgTable(
  'stories',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    summary: text(),
    /** Markdown. */
    body: text().notNull(),
    /** The first title that has a backdrop supplies the cover image. */
    titleIds: text().array().notNull().default([]),
    /** Null for a draft; a future time schedules the story. */
    publishedAt: timestamp({withTimezone: true}),
  },
  table => [
    index('stories_published_at').on(table.publishedAt, table.id),
    check(
      'stories_id_is_url_safe',
      sql`${table.id} ~ ${STORY_ID_PATTERN.source}`.inlineParams(),
    ),
  ],
);

export const editorTrivia = pgTable(
  'editor_trivia',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    titleId: text().notNull(),
    textPt: text().notNull(),
    textEn: text().notNull(),
    textEs: text().notNull(),
  },
  table => [
    index('editor_trivia_title').on(table.titleId),
    check(
      'editor_trivia_title_id_format',
      sql`${table.titleId} ~ '^(movie|series):[0-9]+$'`,
    ),
  ],
);
