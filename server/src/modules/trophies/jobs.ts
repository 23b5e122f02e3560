import type {Job} from '../../jobs/job.js';
import {awardSeasonTrophies} from './awardSeasonTrophies.js';

export const trophyJobs: Job[] = [
  {
    name: 'award-season-trophies',
    // Periods close at midnight, but the job sends notifications.
    schedule: '0 9 * * *',
    run: awardSeasonTrophies,
  },
];
