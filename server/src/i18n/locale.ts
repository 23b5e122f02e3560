import {z} from 'zod';

export const LOCALES = ['pt', 'en', 'es'] as const;
export const DEFAULT_LOCALE = 'pt';

export const localeSchema = z.enum(LOCALES).meta({id: 'Locale'});

export type Locale = z.infer<typeof localeSchema>;

/** Text in every locale. Fallbacks are resolved before it is stored. */
export type LocalizedText = Record<Locale, string>;
