import {z} from 'zod';
import {MATCH_STATUSES} from '../../db/schema/matches.js';
import {streamingServiceSchema} from '../catalog/streamingServiceSummary.js';
import {titleSummarySchema} from '../catalog/titleSummary.js';
import {levelProgressSchema} from '../progress/schemas.js';
import {rankingStripSchema} from '../rankings/schemas.js';
import {unlockedTrophySchema} from '../trophies/schemas.js';
import {matchModeSchema} from './matchRules.js';
import {questionPromptSchema} from './questionPrompt.js';
import {matchScopeSchema} from './requestSchemas.js';

const matchStatusSchema = z.enum(MATCH_STATUSES).meta({id: 'MatchStatus'});

const matchQuestionSchema = z
  .object({
    ...questionPromptSchema.shape,
    index: z.int(),
    remainingMs: z.int().nullable().describe('Null without a timer.'),
    isRepeat: z
      .boolean()
      .describe(
        'True when the question earns XP but no points, because the user has seen its answer.',
      ),
  })
  .meta({id: 'MatchQuestion'});

export type MatchQuestion = z.infer<typeof matchQuestionSchema>;

const revealedAnswerSchema = z.object({
  questionIndex: z.int(),
  optionIndex: z.int().nullable().describe('Null for a timeout.'),
  correctIndex: z.int(),
  isCorrect: z.boolean(),
  explanation: z.string(),
  title: titleSummarySchema,
  points: z.int(),
  xpGained: z.int(),
});

export type RevealedAnswer = z.infer<typeof revealedAnswerSchema>;

export const answerOutcomeSchema = z
  .object({
    ...revealedAnswerSchema.shape,
    score: z.int().describe('The points of the match up to this answer.'),
    isLastQuestion: z.boolean(),
    rankingStrip: rankingStripSchema.nullable(),
  })
  .meta({id: 'AnswerOutcome'});

export type AnswerOutcome = z.infer<typeof answerOutcomeSchema>;

const reviewedAnswerSchema = z
  .object({
    ...questionPromptSchema.shape,
    ...revealedAnswerSchema.shape,
    streamingServices: z
      .array(streamingServiceSchema)
      .describe("The title's current subscription services."),
  })
  .meta({id: 'ReviewedAnswer'});

const matchResultSchema = z
  .object({
    score: z.int(),
    correctCount: z.int(),
    xpGained: z.int(),
    levelBefore: levelProgressSchema,
    levelAfter: levelProgressSchema,
    streakDays: z.int(),
    isStreakCredited: z.boolean(),
    unlockedTrophies: z.array(unlockedTrophySchema),
    review: z.array(reviewedAnswerSchema),
  })
  .meta({id: 'MatchResult'});

export type MatchResult = z.infer<typeof matchResultSchema>;

export const matchSchema = z
  .object({
    id: z.string(),
    mode: matchModeSchema,
    scope: matchScopeSchema.nullable(),
    status: matchStatusSchema,
    date: z.iso.date(),
    isRanked: z.boolean(),
    questionTimeoutMs: z.int().nullable().describe('Null without a timer.'),
    questionCount: z.int(),
    answerResults: z
      .array(z.boolean())
      .describe('Whether each answer so far was correct.'),
    score: z.int(),
    question: matchQuestionSchema
      .nullable()
      .describe('The question that is served and unanswered.'),
    rankingStrip: rankingStripSchema
      .nullable()
      .describe('The weekly ranking, while a ranked match is active.'),
    result: matchResultSchema
      .nullable()
      .describe('Null while the match is active.'),
  })
  .meta({id: 'Match'});

export type Match = z.infer<typeof matchSchema>;
