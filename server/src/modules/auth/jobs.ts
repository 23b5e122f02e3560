import type {Job} from '../../jobs/job.js';
import {deleteExpiredSignInData} from './deleteExpiredSignInData.js';

export const authJobs: Job[] = [
  {
    name: 'delete-expired-sign-in-data',
    schedule: '15 * * * *',
    run: deleteExpiredSignInData,
  },
];
