import {and, eq, sql} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import {stories} from '../../db/schema/editorial.js';
import {ApiError} from '../../http/apiError.js';
import {NOT_FOUND} from '../../http/commonErrors.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {selectJsonArray} from '../../db/selectJsonArray.js';
import {titleSummaryColumns, toTitleSummary} from '../catalog/titleSummary.js';
import type {Story} from './schemas.js';
import {isStoryPublished, storySummaryColumns} from './storySummary.js';

/** The titles in `title_ids`, then those that the body links, with repeats. */
const mentionedTitles = selectJsonArray(
  titleSummaryColumns,
  sql`FROM unnest(stories.title_ids || ARRAY(
      SELECT (regexp_matches(stories.body, 'title:((?:movie|series):[0-9]+)', 'g'))[1]
    )) WITH ORDINALITY AS mentions (title_id, position)
    JOIN titles ON titles.id = mentions.title_id AND titles.deleted_at IS NULL
    ORDER BY mentions.position`,
);

const getStoryQuery = memoizePerDatabase(database =>
  database
    .select({
      ...storySummaryColumns,
      body: stories.body,
      titles: mentionedTitles,
    })
    .from(stories)
    .where(and(eq(stories.id, sql.placeholder('storyId')), isStoryPublished))
    .prepare('get_story'),
);

export async function getStory(
  {database, locale, now}: RequestContext,
  storyId: string,
): Promise<Story> {
  const [story] = await getStoryQuery(database).execute({storyId, now});
  if (!story) {
    throw new ApiError(NOT_FOUND, `no published story has the id "${storyId}"`);
  }
  return {
    ...story,
    titles: uniqBy(story.titles, row => row.id).map(row =>
      toTitleSummary(row, locale),
    ),
  };
}
