import type {Job} from '../../jobs/job.js';
import {deleteOldReceivedEdits} from '../sync/deleteOldReceivedEdits.js';
import {checkAvailability} from './checkAvailability.js';

export const watchlistJobs: Job[] = [
  {
    name: 'check-availability',
    schedule: '0 10 * * *',
    // A release-day alert is due on that date only.
    runsAfterOutage: true,
    run: checkAvailability,
  },
  {
    name: 'delete-old-received-edits',
    schedule: '45 3 * * *',
    run: deleteOldReceivedEdits,
  },
];
