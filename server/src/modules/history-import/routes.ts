import {defineRoute, type Route} from '../../http/defineRoute.js';
import {importHistoryEntries} from './importHistoryEntries.js';
import {MAX_BODY_BYTES} from './limits.js';
import {previewHistoryImport} from './previewHistoryImport.js';
import {
  historyAnalysisSchema,
  historyBatchSchema,
  historyCountsSchema,
  historyUploadSchema,
} from './schemas.js';

export const historyImportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/history-import/preview',
    operationId: 'previewHistoryImport',
    summary:
      'Reads Letterboxd, IMDb or Matinê CSV files and matches their titles',
    body: historyUploadSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: historyAnalysisSchema,
    handleRequest: (context, {body}) =>
      previewHistoryImport(context, body.files),
  }),
  defineRoute({
    method: 'post',
    path: '/history-import/entries',
    operationId: 'importHistoryEntries',
    summary: 'Adds a batch of previewed entries to the account',
    body: historyBatchSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: historyCountsSchema,
    handleRequest: (context, {body}) =>
      importHistoryEntries(context, body.entries),
  }),
];
