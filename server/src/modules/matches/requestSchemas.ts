import {z} from 'zod';
import {userTextSchema} from '../../http/commonSchemas.js';
import {MAX_QUESTION_COUNT} from '../questions/countQuestions.js';
import {OPTION_COUNT} from '../questions/questionTemplates.js';
import {quizScopeSchema, reportReasonSchema} from '../questions/schemas.js';
import {MIN_QUESTION_COUNT} from './matchRules.js';

const MIN_DEVICE_DATE = '1970-01-01';
const MAX_KEY_LENGTH = 300;

const deviceDateSchema = z.iso
  .date()
  .refine(
    date => date >= MIN_DEVICE_DATE,
    `deviceDate must be ${MIN_DEVICE_DATE} or later`,
  );

const questionIndexSchema = z.int().min(0).lt(MAX_QUESTION_COUNT);

const scopeMode = {
  mode: z.enum(['competitive', 'practice']).meta({id: 'CustomMatchMode'}),
};
const [genreScope, decadeScope, titleScope, watchedScope] =
  quizScopeSchema.options;

export const matchScopeSchema = z
  .union([
    genreScope.extend(scopeMode),
    decadeScope.extend(scopeMode),
    titleScope.extend(scopeMode),
    watchedScope.extend(scopeMode),
  ])
  .meta({id: 'MatchScope'});

const hubMatchRequestSchema = z
  .strictObject({
    id: z.uuid().optional(),
    mode: z
      .enum(['daily', 'competitive', 'practice', 'quote'])
      .meta({id: 'HubMatchMode'}),
  })
  .meta({id: 'HubMatchRequest'});

const customMatchRequestSchema = z
  .strictObject({
    id: z.uuid().optional(),
    mode: z.literal('custom'),
    scope: matchScopeSchema,
    questionCount: z.int().min(MIN_QUESTION_COUNT).max(MAX_QUESTION_COUNT),
  })
  .meta({id: 'CustomMatchRequest'});

const offlineAnswerSchema = z
  .object({
    questionId: userTextSchema.max(MAX_KEY_LENGTH),
    optionKey: z.string().max(MAX_KEY_LENGTH).nullable(),
  })
  .meta({id: 'OfflineAnswer'});

const offlineMatchUploadSchema = z
  .object({
    id: z.uuid(),
    offline: z.literal(true),
    deviceDate: deviceDateSchema,
    answers: z.array(offlineAnswerSchema).min(1).max(MAX_QUESTION_COUNT),
    abandoned: z
      .boolean()
      .optional()
      .describe(
        'True when the player quit: the match gives its XP and credits no streak date.',
      ),
  })
  .refine(
    ({answers, abandoned}) => abandoned || answers.length >= MIN_QUESTION_COUNT,
    `a finished match must have at least ${MIN_QUESTION_COUNT} answers`,
  )
  .meta({id: 'OfflineMatchUpload'});

export const matchRequestSchema = z
  .union([
    offlineMatchUploadSchema,
    customMatchRequestSchema,
    hubMatchRequestSchema,
  ])
  .meta({id: 'MatchRequest'});

export type MatchRequest = z.infer<typeof matchRequestSchema>;
export type OfflineMatchUpload = z.infer<typeof offlineMatchUploadSchema>;
export type OnlineMatchRequest = Exclude<MatchRequest, OfflineMatchUpload>;

export const matchParamsSchema = z.object({id: z.uuid()});

export const answerRequestSchema = z
  .object({
    questionIndex: questionIndexSchema,
    optionIndex: z
      .int()
      .min(0)
      .lt(OPTION_COUNT)
      .nullable()
      .describe('Null when the countdown ended.'),
    deviceDate: deviceDateSchema
      .optional()
      .describe(
        'The streak date that the last answer of a practice match credits. Defaults to the Brazil date.',
      ),
  })
  .meta({id: 'AnswerRequest'});

export type AnswerRequest = z.infer<typeof answerRequestSchema>;

export const questionReportSchema = z
  .object({questionIndex: questionIndexSchema, reason: reportReasonSchema})
  .meta({id: 'QuestionReport'});

export type QuestionReport = z.infer<typeof questionReportSchema>;
