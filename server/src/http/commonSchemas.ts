import {z} from 'zod';

/** Free text from a user. PostgreSQL cannot store U+0000 or an unpaired surrogate. */
export const userTextSchema = z
  .string()
  .overwrite(text => text.replaceAll('\0', '').toWellFormed())
  .normalize()
  .trim();

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    detail: z.string().optional(),
  })
  .meta({id: 'ErrorResponse'});
