import {lte, sql} from 'drizzle-orm';
import {stories} from '../../db/schema/editorial.js';

/** About 200 words. `octet_length` gives the size without reading the body. */
const BODY_BYTES_PER_MINUTE = 1300;

/** Excludes drafts and scheduled stories. Needs the `now` placeholder. */
export const isStoryPublished = lte(
  stories.publishedAt,
  sql.placeholder('now'),
);

export const storySummaryColumns = {
  id: stories.id,
  title: stories.title,
  summary: stories.summary,
  coverPath: sql<string | null>`(
    SELECT titles.backdrop_path FROM titles
    WHERE titles.id = ANY (stories.title_ids)
      AND titles.backdrop_path IS NOT NULL AND titles.deleted_at IS NULL
    ORDER BY array_position(stories.title_ids, titles.id)
    LIMIT 1
  )`,
  readingMinutes: sql`octet_length(${stories.body})`.mapWith(
    (byteCount: number) =>
      Math.max(1, Math.round(byteCount / BODY_BYTES_PER_MINUTE)),
  ),
  publishedAt: sql`${stories.publishedAt}`.mapWith((timestamp: string) =>
    new Date(timestamp).toISOString(),
  ),
};
