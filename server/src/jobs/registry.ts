import {authJobs} from '../modules/auth/jobs.js';
import {catalogJobs} from '../modules/catalog/jobs.js';
import {catalogImportJobs} from '../modules/catalog-import/jobs.js';
import {notificationJobs} from '../modules/notifications/jobs.js';
import {questionJobs} from '../modules/questions/jobs.js';
import {trophyJobs} from '../modules/trophies/jobs.js';
import {watchlistJobs} from '../modules/watchlist/jobs.js';
import type {Job} from './job.js';

export const jobs: Job[] = [
  ...authJobs,
  ...catalogImportJobs,
  ...catalogJobs,
  ...watchlistJobs,
  ...notificationJobs,
  ...questionJobs,
  ...trophyJobs,
];
