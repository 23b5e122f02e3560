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

/** Reads one row past `pageSize` to detect the next page. The cursor is a row offset. */
export async function readOffsetPage<Item>(
  cursor: string | undefined,
  pageSize: number,
  readItems: (range: {offset: number; limit: number}) => Promise<Item[]>,
): Promise<Page<Item>> {
  const offset = Number(cursor ?? 0);
  const items = await readItems({offset, limit: pageSize + 1});
  return {
    items: items.slice(0, pageSize),
    nextCursor: items.length > pageSize ? String(offset + pageSize) : null,
  };
}
