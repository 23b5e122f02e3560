export const MIN_QUESTION_COUNT = 5;
export const DEFAULT_QUESTION_COUNT = 10;
export const MAX_QUESTION_COUNT = 200;
