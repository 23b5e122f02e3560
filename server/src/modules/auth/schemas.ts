import {z} from 'zod';
import {userTextSchema} from '../../http/commonSchemas.js';
import {accountSchema, themeSchema} from '../account/schemas.js';

/** An address copied from a contact card can have invisible direction marks around it. */
const emailSchema = userTextSchema
  .overwrite(email => email.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254);

export const codeRequestSchema = z
  .object({email: emailSchema})
  .meta({id: 'CodeRequest'});

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .max(20)
      .overwrite(code => code.replace(/[\s-]/g, '')),
    theme: themeSchema
      .optional()
      .describe('The initial theme, if the account is new'),
  })
  .meta({id: 'CodeVerification'});

export const signInResultSchema = z
  .object({token: z.string(), ...accountSchema.shape})
  .meta({id: 'SignInResult'});

export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
