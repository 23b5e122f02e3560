import type {Job} from '../../jobs/job.js';
import {generateQuestions} from './generation/generateQuestions.js';

export const questionJobs: Job[] = [
  {name: 'generate-questions', schedule: '30 5 * * *', run: generateQuestions},
];
