import {z} from 'zod';
import {REPORT_REASONS} from '../../db/schema/questions.js';
import {titleIdSchema} from '../catalog/titleSummary.js';

export const quizScopeSchema = z
  .union([
    z.strictObject({genreId: z.int32().positive()}),
    z.strictObject({decade: z.int().min(1870).max(2200).multipleOf(10)}),
    z.strictObject({titleId: titleIdSchema}),
    z.strictObject({watched: z.literal(true)}),
  ])
  .meta({id: 'QuizScope'});

export type QuizScope = z.infer<typeof quizScopeSchema>;

export const reportReasonSchema = z
  .enum(REPORT_REASONS)
  .meta({id: 'QuestionReportReason'});

export const quizScopesSchema = z
  .object({
    genres: z.array(
      z
        .object({genreId: z.int(), name: z.string(), questionCount: z.int()})
        .meta({id: 'QuizGenre'}),
    ),
    decades: z.array(
      z
        .object({decade: z.int(), questionCount: z.int()})
        .meta({id: 'QuizDecade'}),
    ),
    watchedQuestionCount: z.int(),
  })
  .meta({id: 'QuizScopes'});

export type QuizScopes = z.infer<typeof quizScopesSchema>;
