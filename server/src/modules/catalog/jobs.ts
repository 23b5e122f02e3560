import type {Job} from '../../jobs/job.js';
import {refreshCatalogIndexes} from './indexes/refreshCatalogIndexes.js';

export const catalogJobs: Job[] = [
  {
    name: 'refresh-catalog-indexes',
    schedule: '40 * * * *',
    run: refreshCatalogIndexes,
  },
];
