import type {ExportedFile} from '@/services/api/generated/api';
import {
  createHistoryCounts,
  createHistoryPreview,
} from '../factories/historyFactories';
import type {FakeRoutes} from '../FakeRoutes';

export const EXPORTED_FILES = {
  csv: {
    name: 'matine.csv',
    mimeType: 'text/csv',
    content: 'Matine Id\nmovie:603',
  },
  json: {
    name: 'matine.json',
    mimeType: 'application/json',
    content: '{"ratings": []}',
  },
} satisfies Record<string, ExportedFile>;

export function createHistoryRoutes(): FakeRoutes {
  return {
    'POST /history-import/preview': () => createHistoryPreview(),
    'POST /history-import/entries': ({body}) =>
      createHistoryCounts({watched: body.entries.length}),
    'GET /account/export/csv': () => EXPORTED_FILES.csv,
    'GET /account/export/json': () => EXPORTED_FILES.json,
  };
}
