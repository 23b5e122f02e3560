import {fileURLToPath} from 'node:url';

export const PREVIEW_PROJECT_DIRECTORY = fileURLToPath(
  new URL('../../dev/preview', import.meta.url),
);
export const PREVIEW_OUTPUT_DIRECTORY = `${PREVIEW_PROJECT_DIRECTORY}/dist`;
