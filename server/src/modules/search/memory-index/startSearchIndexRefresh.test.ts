import {expect, it, onTestFinished, vi} from 'vitest';
import {insertTitle} from '../../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {createLogger} from '../../../logger.js';
import {findTitlesByName} from '../findTitlesByName.js';
import {indexTitles} from '../indexTitles.js';
import {getSearchIndex, refreshSearchIndex} from './searchIndex.js';
import {startSearchIndexRefresh} from './startSearchIndexRefresh.js';

const server = await setUpTestServer(createLogger('silent'));
const {database, logger} = server;

const POLL_OPTIONS = {timeout: 25_000};

async function importTitle(name) {
  await indexTitles(database, [await insertTitle(database, {name})]);
}

async function startRefresh() {
  onTestFinished((await startSearchIndexRefresh(server)).stop);
}

const countTitles = name => findTitlesByName(database, name).length;

it('indexes the stored titles before it resolves', async () => {
  await importTitle('Bacurau');

  await startRefresh();

  expect(countTitles('Bacurau')).toBe(1);
});

it('indexes a title that is imported later', async () => {
  await startRefresh();

  await importTitle('Bacurau');

  await expect.poll(() => countTitles('Bacurau'), POLL_OPTIONS).toBe(1);
});

it('tries again after a database error', async () => {
  const logWarning = vi.spyOn(logger, 'warn');
  await startRefresh();
  await database.execute('ALTER TABLE person_documents RENAME TO absent_table');
  await importTitle('Bacurau');
  await vi.waitUntil(() => logWarning.mock.calls.length > 0, POLL_OPTIONS);

  await database.execute('ALTER TABLE absent_table RENAME TO person_documents');

  await expect.poll(() => countTitles('Bacurau'), POLL_OPTIONS).toBe(1);
});

it('keeps the index while the catalog is unchanged', async () => {
  const index = getSearchIndex(database);

  await refreshSearchIndex(database);

  expect(getSearchIndex(database)).toBe(index);
});
