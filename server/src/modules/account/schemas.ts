import {z} from 'zod';
import {THEMES} from '../../db/schema/accounts.js';
import {userTextSchema} from '../../http/commonSchemas.js';
import {localeSchema} from '../../i18n/locale.js';
import {streamingServiceIdSchema} from '../catalog/streamingServiceSummary.js';

export const themeSchema = z.enum(THEMES).meta({id: 'ThemePreference'});

const notificationPrefsSchema = z.object({
  availability: z.boolean(),
  release: z.boolean(),
  streak: z.boolean(),
  daily: z.boolean(),
  trophy: z.boolean(),
});

const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    theme: themeSchema,
    notificationPrefs: notificationPrefsSchema.meta({id: 'NotificationPrefs'}),
    streamingServiceIds: z.array(z.string()),
    limitAlertsToOwnServices: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'User'});

export const accountSchema = z
  .object({
    user: userSchema,
    imageBaseUrl: z
      .string()
      .describe(
        'Absolute, or relative to the API. An image is at imageBaseUrl + "/w342" + its path.',
      ),
  })
  .meta({id: 'Account'});

/** A bidirectional control would reorder the text around a name in the rankings. */
const CONTROL_CHARACTERS = /(?!\s)[\p{Cc}\p{Bidi_Control}]/gu;
const VISIBLE_CHARACTER = /[^\s\p{M}\p{Default_Ignorable_Code_Point}]/u;

const displayNameSchema = userTextSchema
  .overwrite(name => name.replace(CONTROL_CHARACTERS, '').replace(/\s+/g, ' '))
  .trim()
  .min(2)
  .max(24)
  .refine(
    name => VISIBLE_CHARACTER.test(name),
    'must have a visible character',
  );

export const accountChangesSchema = z
  .object({
    displayName: displayNameSchema,
    locale: localeSchema,
    theme: themeSchema,
    notificationPrefs: notificationPrefsSchema.partial(),
    streamingServiceIds: z.array(streamingServiceIdSchema).max(200),
    limitAlertsToOwnServices: z.boolean(),
  })
  .partial()
  .meta({id: 'AccountChanges'});

export type Account = z.infer<typeof accountSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
