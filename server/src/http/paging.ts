import {z} from 'zod';

export const offsetPageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,7}$/)
    .optional(),
});

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `rows` must be read with a limit of `pageSize + 1`: the extra row shows that a next page exists. */
export function toPage<Row>(
  rows: Row[],
  pageSize: number,
  createCursor: (lastRow: Row) => string,
): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    nextCursor: lastRow ? createCursor(lastRow) : null,
  };
}

/** The cursor is a row offset. */
export async function readOffsetPage<Item>(
  cursor: string | undefined,
  pageSize: number,
  readItems: (range: {offset: number; limit: number}) => Promise<Item[]>,
): Promise<Page<Item>> {
  const offset = Number(cursor ?? 0);
  const items = await readItems({offset, limit: pageSize + 1});
  return toPage(items, pageSize, () => String(offset + pageSize));
}
