import {sql} from 'drizzle-orm';
import {matches} from '../../db/schema/matches.js';

export const matchCountColumns = {
  questionCount: sql<number>`cardinality(${matches.questionIds})`,
  answeredCount: sql<number>`jsonb_array_length(${matches.answers})`,
};
