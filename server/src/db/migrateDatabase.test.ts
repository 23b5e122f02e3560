import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {createReleasedDatabase} from '../../test/createReleasedDatabase.js';
import {findTitlesByName} from '../modules/search/findTitlesByName.js';
import {refreshSearchIndex} from '../modules/search/memory-index/searchIndex.js';
import {searchCatalog} from '../modules/search/searchCatalog.js';
import {migrateDatabase} from './migrateDatabase.js';

const VERSION_1_0_MIGRATION_COUNT = 2;
const VERSION_1_0_ROWS = `
  INSERT INTO titles (id, type, name, original_name, original_language, fetched_at) VALUES
    ('movie:1', 'movie', '{"pt": "A Origem", "en": "Inception", "es": "Inception"}', 'Inception', 'en', '2027-01-01'),
    ('movie:2', 'movie', '{"pt": "?!", "en": "?!", "es": "?!"}', '?!', 'en', '2027-01-01');
  INSERT INTO title_documents (id, fame, tier, names, tokens) VALUES
    ('movie:1', 9000, 0, '| a origem | inception | origem |', 'a origem inception =aorigem =inception'),
    ('movie:2', 0, 3, '|  |', '');
  INSERT INTO browse_entries
    SELECT id, '{#type:movie}', id, id, id, id, id, id FROM titles;
  INSERT INTO people (id, name) VALUES (1, 'Elliot Page');
  INSERT INTO person_documents (id, fame, tier, names, tokens) VALUES
    (1, 500, 1, '| elliot page |', 'elliot page =elliotpage');`;

describe('a database of version 1.0', async () => {
  const {database, drop} = await createReleasedDatabase(
    VERSION_1_0_MIGRATION_COUNT,
  );
  afterAll(drop);
  beforeAll(async () => {
    await database.$client.query(VERSION_1_0_ROWS);
    await migrateDatabase(database);
    await refreshSearchIndex(database);
  });

  it.each(['origem', 'incep'])(
    'keeps a title searchable as "%s"',
    async query => {
      const {items} = await searchCatalog(database, 'pt', {
        query,
        type: 'movie',
      });

      expect(items).toMatchObject([{id: 'movie:1', name: 'A Origem'}]);
    },
  );

  it('keeps a person searchable', async () => {
    const {people} = await searchCatalog(database, 'pt', {query: 'elliot'});

    expect(people).toMatchObject([{name: 'Elliot Page'}]);
  });

  it.each([
    ['A Origem', 1],
    ['Origem', 0],
  ])('matches the whole name "%s" to %i titles', (name, expectedCount) => {
    expect(findTitlesByName(database, name)).toHaveLength(expectedCount);
  });
});
