import {compact, keyBy} from 'es-toolkit';
import {z} from 'zod';
import type {Database} from '../../db/database.js';
import {equalsAnyPlaceholder} from '../../db/equalsAnyPlaceholder.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {TITLE_TYPES, titles, type TitleRow} from '../../db/schema/catalog.js';
import type {Locale} from '../../i18n/locale.js';

export const titleIdSchema = z.string().regex(/^(movie|series):\d{1,9}$/);

/** What every list, card and row shows of a title. */
export const titleSummarySchema = z
  .object({
    id: z.string(),
    type: z.enum(TITLE_TYPES),
    isDrama: z.boolean(),
    name: z.string(),
    year: z.int().nullable(),
    releaseDateBR: z.iso.date().nullable(),
    runtimeMinutes: z.int().nullable(),
    posterPath: z.string().nullable(),
    backdropPath: z.string().nullable(),
  })
  .meta({id: 'TitleSummary'});

export type TitleSummary = z.infer<typeof titleSummarySchema>;

export const titleSummaryColumns = {
  id: titles.id,
  type: titles.type,
  isDrama: titles.isDrama,
  name: titles.name,
  year: titles.year,
  releaseDateBR: titles.releaseDateBR,
  runtimeMinutes: titles.runtimeMinutes,
  posterPath: titles.posterPath,
  backdropPath: titles.backdropPath,
};

export type TitleSummaryRow = Pick<TitleRow, keyof typeof titleSummaryColumns>;

export function toTitleSummary(
  row: TitleSummaryRow,
  locale: Locale,
): TitleSummary {
  return {...row, name: row.name[locale]};
}

const getSummaryQuery = memoizePerDatabase(database =>
  database
    .select(titleSummaryColumns)
    .from(titles)
    .where(equalsAnyPlaceholder(titles.id, 'titleIds'))
    .prepare('read_title_summaries'),
);

/** Returns summaries in the order of `titleIds`, omitting unknown ids. */
export async function getTitleSummaries(
  database: Database,
  titleIds: string[],
  locale: Locale,
): Promise<TitleSummary[]> {
  if (titleIds.length === 0) {
    return [];
  }
  const rows = await getSummaryQuery(database).execute({titleIds});
  const rowsById = keyBy(rows, row => row.id);
  return compact(titleIds.map(id => rowsById[id])).map(row =>
    toTitleSummary(row, locale),
  );
}
