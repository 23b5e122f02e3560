import {z} from 'zod';
import {titleIdSchema, titleSummarySchema} from '../catalog/titleSummary.js';
import {optionalEditTimesSchema} from '../sync/schemas.js';

export const resumeChangeSchema = z
  .object({lastTitleId: titleIdSchema, ...optionalEditTimesSchema.shape})
  .meta({id: 'ResumeChange'});

export const resumeStateSchema = z
  .object({lastTitle: titleSummarySchema.nullable()})
  .meta({id: 'ResumeState'});

export type ResumeChange = z.infer<typeof resumeChangeSchema>;
