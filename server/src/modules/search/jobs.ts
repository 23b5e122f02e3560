import type {Job} from '../../jobs/job.js';

export const searchJobs: Job[] = [];
