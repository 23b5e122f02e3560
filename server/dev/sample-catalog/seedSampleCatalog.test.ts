import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {credits, titleFacts, titles} from '../../src/db/schema/catalog.js';
import {editorTrivia, stories} from '../../src/db/schema/editorial.js';
import {createLogger} from '../../src/logger.js';
import {createTestDatabase} from '../../test/testDatabase.js';
import {createFakeClock} from '../fakeClock.js';
import {loadSampleCatalog} from './loadSampleCatalog.js';
import {seedSampleCatalog} from './seedSampleCatalog.js';

const {database, drop} = await createTestDatabase();
const catalog = await loadSampleCatalog();
const clock = createFakeClock('2027-01-11T12:00:00-03:00');
let firstRunRowCounts;

function countRows() {
  return Promise.all(
    [titles, credits, stories, editorTrivia].map(table =>
      database.$count(table),
    ),
  );
}

beforeAll(async () => {
  const context = {database, clock, logger: createLogger('warn')};
  await seedSampleCatalog(context);
  firstRunRowCounts = await countRows();
  clock.setTime('2027-02-01T12:00:00-03:00');
  await seedSampleCatalog(context);
});

afterAll(drop);

it('stores every sample title under its Portuguese name', async () => {
  const indexNames = rows =>
    Object.fromEntries(rows.map(({id, name}) => [id, name.pt]));

  expect(indexNames(await database.select().from(titles))).toEqual(
    indexNames(catalog.titles),
  );
});

it('stores the source material from the fake Wikidata', async () => {
  const {id, sourceMaterial} = catalog.titles.find(
    title => title.sourceMaterial,
  );

  const [facts] = await database
    .select()
    .from(titleFacts)
    .where(eq(titleFacts.titleId, id));

  expect(facts.sourceMaterials).toEqual([
    {name: sourceMaterial.name, authors: [sourceMaterial.author]},
  ]);
});

it('adds no rows on a second run', async () => {
  expect(await countRows()).toEqual(firstRunRowCounts);
});

it('dates the invented titles by the latest run', async () => {
  const {id} = catalog.titles.find(title => title.releaseOffsetDays === 0);

  const [title] = await database.select().from(titles).where(eq(titles.id, id));

  expect(title.releaseDateBR).toBe('2027-02-01');
});
