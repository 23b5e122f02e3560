import {z} from 'zod';
import type {RenderedQuestion} from '../questions/renderQuestions.js';

/** What a player may see of a question before answering it. */
export const questionPromptSchema = z.object({
  category: z.string(),
  difficulty: z.int().describe('From 1 (easy) to 3 (hard).'),
  prompt: z.string(),
  quote: z.string().nullable(),
  imagePath: z
    .string()
    .nullable()
    .describe("The title's backdrop, unless it would reveal the answer."),
  options: z.array(z.string()),
});

export function toQuestionPrompt(
  question: RenderedQuestion,
): z.infer<typeof questionPromptSchema> {
  return {
    category: question.category,
    difficulty: question.difficulty,
    prompt: question.prompt,
    quote: question.quote,
    imagePath: question.imageRevealsAnswer ? null : question.title.backdropPath,
    options: question.options.map(option => option.text),
  };
}
