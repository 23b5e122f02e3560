import type {Job} from '../../jobs/job.js';
import {deleteOldNotifications} from './deleteOldNotifications.js';

export const notificationJobs: Job[] = [
  {
    name: 'delete-old-notifications',
    schedule: '30 3 * * *',
    run: deleteOldNotifications,
  },
];
