import {readFile} from 'node:fs/promises';
import {inArray} from 'drizzle-orm';
import {parse} from 'yaml';
import {z} from 'zod';
import type {Database} from '../../src/db/database.js';
import {editorTrivia, stories} from '../../src/db/schema/editorial.js';
import {toBrazilTime} from '../../src/time/brazilDate.js';
import type {SampleCatalog} from './loadSampleCatalog.js';

const STORIES_URL = new URL('data/stories.yaml', import.meta.url);

const sampleStoriesSchema = z.array(
  z.strictObject({
    id: z.string(),
    title: z.string(),
    summary: z.string(),
    publishedDaysAgo: z.int(),
    titleIds: z.array(z.string()),
    body: z.string(),
  }),
);

/** Replaces the sample stories and the sample titles' trivia. */
export async function seedEditorialContent(
  database: Database,
  catalog: SampleCatalog,
  now: Date,
): Promise<void> {
  const triviaRows = catalog.titles.flatMap(({id, trivia}) =>
    trivia.map(({pt, en, es}) => ({
      titleId: id,
      textPt: pt,
      textEn: en,
      textEs: es,
    })),
  );
  const sampleStories = sampleStoriesSchema.parse(
    parse(await readFile(STORIES_URL, 'utf8')),
  );
  const storyRows = sampleStories.map(({publishedDaysAgo, ...story}) => ({
    ...story,
    publishedAt: toBrazilTime(now)
      .startOf('day')
      .minus({days: publishedDaysAgo})
      .toJSDate(),
  }));

  await database.transaction(async transaction => {
    await transaction.delete(editorTrivia).where(
      inArray(
        editorTrivia.titleId,
        catalog.titles.map(({id}) => id),
      ),
    );
    await transaction.insert(editorTrivia).values(triviaRows);
    await transaction.delete(stories).where(
      inArray(
        stories.id,
        storyRows.map(({id}) => id),
      ),
    );
    await transaction.insert(stories).values(storyRows);
  });
}
