import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type {
  QuestionOption,
  QuestionTemplate,
} from '../../modules/questions/questionTemplates.js';
import {localizedText} from '../columns.js';
import {users} from './accounts.js';

const QUESTION_KINDS = ['fact', 'quote'] as const;
export const REPORT_REASONS = [
  'wrongAnswer',
  'multipleAnswers',
  'unclear',
  'other',
] as const;

export const questions = pgTable(
  'questions',
  {
    /** The template and TMDB ids, such as `characterActor:movie:603:6384`. It can reveal the answer. */
    id: text().primaryKey(),
    template: text().$type<QuestionTemplate>().notNull(),
    kind: text({enum: QUESTION_KINDS}).notNull(),
    titleId: text().notNull(),
    /** The famous line, synopsis excerpt or award name that the prompt cites. */
    clue: localizedText(),
    options: jsonb().$type<QuestionOption[]>().notNull(),
    correctIndex: smallint().notNull(),
    difficulty: smallint().notNull(),
    genreIds: integer().array().notNull(),
    decade: smallint().notNull(),
    weightedVoteCount: integer().notNull(),
    isInPracticePack: boolean().notNull().default(false),
    /** Set by the job while the catalog does not support the question. */
    isObsolete: boolean().notNull().default(false),
    /** Set by editors. The job never writes it. */
    retiredAt: timestamp({withTimezone: true}),
  },
  table => [
    // Covers the counts, so that they are index-only scans.
    index('questions_title').on(
      table.titleId,
      table.kind,
      table.isObsolete,
      table.retiredAt,
    ),
    index('questions_practice_pack')
      .on(table.id)
      .where(sql`${table.isInPracticePack}`),
  ],
);

/** The best-known titles of each scope. Selection samples these instead of scanning `questions`. */
export const questionPools = pgTable('question_pools', {
  key: text().primaryKey(),
  titleIds: text().array().notNull(),
});

/** The latest version consists of the questions with `isInPracticePack`. */
export const practicePacks = pgTable('practice_packs', {
  version: integer().primaryKey(),
  publishedAt: timestamp({withTimezone: true}).notNull(),
});

export const answeredQuestions = pgTable(
  'answered_questions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    questionId: text().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.questionId]})],
);

export const questionReports = pgTable(
  'question_reports',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    questionId: text()
      .notNull()
      .references(() => questions.id),
    reason: text({enum: REPORT_REASONS}).notNull(),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.questionId]})],
);

/** Written by editors. `titleId` has no foreign key, because a line can precede its title's import. */
export const famousLines = pgTable(
  'famous_lines',
  {
    titleId: text().notNull(),
    /** Distinguishes the lines of one title in question ids. */
    lineNumber: smallint().notNull(),
    pt: text().notNull(),
    en: text().notNull(),
    es: text().notNull(),
  },
  table => [primaryKey({columns: [table.titleId, table.lineNumber]})],
);

export type QuestionRow = typeof questions.$inferSelect;
