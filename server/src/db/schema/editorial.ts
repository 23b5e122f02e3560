import {index, integer, pgTable, text, timestamp} from 'drizzle-orm/pg-core';

// Editors write these tables with SQL. They have no foreign key to `titles`,
// because a row can precede the import of its title.

export const stories = pgTable('stories', {
  id: text().primaryKey(),
  title: text().notNull(),
  summary: text(),
  /** Markdown. */
  body: text().notNull(),
  /** The first title supplies the cover image. */
  titleIds: text().array().notNull().default([]),
  /** Null for a draft; a future time schedules the story. */
  publishedAt: timestamp({withTimezone: true}),
});

export const editorTrivia = pgTable(
  'editor_trivia',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    titleId: text().notNull(),
    textPt: text().notNull(),
    textEn: text().notNull(),
    textEs: text().notNull(),
  },
  table => [index('editor_trivia_title').on(table.titleId)],
);
