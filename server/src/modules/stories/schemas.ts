import {z} from 'zod';
import {STORY_ID_PATTERN} from '../../db/schema/editorial.js';
import {titleSummarySchema} from '../catalog/titleSummary.js';

export const storyIdSchema = z.string().regex(STORY_ID_PATTERN);

export const storySummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    summary: z.string().nullable(),
    coverPath: z.string().nullable().describe('A 16:9 backdrop.'),
    readingMinutes: z.int(),
    publishedAt: z.iso.datetime(),
  })
  .meta({id: 'StorySummary'});

export const storyPageSchema = z
  .object({
    items: z.array(storySummarySchema),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'StoryPage'});

export const storySchema = storySummarySchema
  .extend({
    body: z
      .string()
      .describe('Markdown. A title link is `[text](title:movie:603)`.'),
    titles: z
      .array(titleSummarySchema)
      .describe('A link to a title that is absent here renders as text.'),
  })
  .meta({id: 'Story'});

export type StoryPage = z.infer<typeof storyPageSchema>;
export type Story = z.infer<typeof storySchema>;
