import type {Job} from '../../jobs/job.js';
import {createImportContext} from './importContext.js';
import {refreshFacts} from './refreshFacts.js';
import {refreshFranchises} from './refreshFranchises.js';
import {refreshOldestTitles} from './refreshOldestTitles.js';
import {refreshPeople} from './refreshPeople.js';
import {refreshProviders} from './refreshProviders.js';
import {refreshTrending} from './refreshTrending.js';
import {syncChanges} from './syncChanges.js';
import {syncTitleIds} from './syncTitleIds.js';

// Each run has its own rate limiter, so the long TMDB jobs are scheduled apart.
export const catalogImportJobs: Job[] = [
  {
    name: 'sync-changes',
    schedule: '0 0 * * *',
    run: context => syncChanges(createImportContext(context)),
  },
  {
    name: 'sync-title-ids',
    schedule: '0 1 * * *',
    run: context => syncTitleIds(createImportContext(context)),
  },
  {
    name: 'refresh-oldest-titles',
    schedule: '0 2 * * *',
    run: context => refreshOldestTitles(createImportContext(context)),
  },
  {name: 'refresh-facts', schedule: '0 2 * * *', run: refreshFacts},
  {
    name: 'refresh-franchises',
    schedule: '30 2 * * *',
    run: context => refreshFranchises(createImportContext(context)),
  },
  {
    name: 'refresh-people',
    schedule: '0 3 * * *',
    run: context => refreshPeople(createImportContext(context)),
  },
  {
    name: 'refresh-providers',
    schedule: '0 6 * * *',
    run: context => refreshProviders(createImportContext(context)),
  },
  {
    name: 'refresh-trending',
    schedule: '30 5,11,17,23 * * *',
    run: context => refreshTrending(createImportContext(context)),
  },
];
