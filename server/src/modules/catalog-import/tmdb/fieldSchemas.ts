import {isNotNil} from 'es-toolkit';
import {z} from 'zod';

// TMDB writes a missing value as an absent key, null, "" or 0. These schemas give null for all of them.

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;
const MIN_DATE = '1000-01-01';

/** PostgreSQL rejects U+0000 and unpaired surrogates. */
const cleanText = z
  .string()
  .overwrite(text => text.replaceAll('\0', '').toWellFormed().trim());

export const requiredText = cleanText.min(1);

export const optionalText = cleanText.nullish().transform(text => text || null);

export const optionalCount = z
  .int32()
  .nullish()
  .catch(null)
  .transform(count => count || null);

export const optionalAmount = z
  .int()
  .nullish()
  .catch(null)
  .transform(amount => amount || null);

/** Drops the time of a timestamp: converting it to a time zone would change the day. */
export const optionalDate = z
  .string()
  .overwrite(text => text.slice(0, ISO_DATE_LENGTH))
  .pipe(z.iso.date().refine(date => date >= MIN_DATE))
  .nullable()
  .default(null)
  .catch(null);

export const popularitySchema = z.float32().default(0).catch(0);

/** An absent list is empty, and an invalid item is dropped. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .nullish()
    .transform(items => items?.filter(isNotNil) ?? []);
}
