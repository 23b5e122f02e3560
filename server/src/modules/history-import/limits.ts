/** These two apply to the sum of all files of one import. */
export const MAX_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

export const MAX_FILE_COUNT = 20;
export const MAX_BATCH_SIZE = 500;

/** JSON escapes double the size of quotes and line breaks. */
export const MAX_BODY_BYTES = 2 * MAX_BYTE_COUNT;
