import {desc, sql} from 'drizzle-orm';
import {stories} from '../../db/schema/editorial.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {readOffsetPage} from '../../http/paging.js';
import type {StoryPage} from './schemas.js';
import {isStoryPublished, storySummaryColumns} from './storySummary.js';

const PAGE_SIZE = 10;

const getStoriesQuery = memoizePerDatabase(database =>
  database
    .select(storySummaryColumns)
    .from(stories)
    .where(isStoryPublished)
    .orderBy(desc(stories.publishedAt), desc(stories.id))
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('limit'))
    .prepare('list_stories'),
);

export function listStories(
  {database, now}: RequestContext,
  cursor?: string,
): Promise<StoryPage> {
  return readOffsetPage(cursor, PAGE_SIZE, range =>
    getStoriesQuery(database).execute({...range, now}),
  );
}
