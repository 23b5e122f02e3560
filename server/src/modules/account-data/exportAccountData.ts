import type {RequestContext} from '../../http/defineRoute.js';
import {toBrazilDate} from '../../time/brazilDate.js';
import {createAccountJson} from './createAccountJson.js';
import {createHistoryCsv} from './createHistoryCsv.js';
import type {ExportedFile, ExportFormat} from './schemas.js';

const EXPORTERS = {
  json: {mimeType: 'application/json', createContent: createAccountJson},
  csv: {mimeType: 'text/csv', createContent: createHistoryCsv},
};

export async function exportAccountData(
  context: RequestContext,
  format: ExportFormat,
): Promise<ExportedFile> {
  const {mimeType, createContent} = EXPORTERS[format];
  return {
    name: `matine-${toBrazilDate(context.now)}.${format}`,
    mimeType,
    content: await createContent(context),
  };
}
