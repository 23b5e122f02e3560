import {parseArgs} from 'node:util';
import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {importCatalog} from '../modules/catalog-import/importCatalog.js';
import {createImportContext} from '../modules/catalog-import/importContext.js';
import {TmdbAccessError} from '../modules/catalog-import/tmdb/createTmdbClient.js';
import {runCommand} from './runCommand.js';

const DEFAULT_TITLE_LIMIT = 400_000;

function parseTitleLimit(): number {
  const {values} = parseArgs({options: {limit: {type: 'string'}}});
  return z.coerce
    .number()
    .int()
    .positive()
    .default(DEFAULT_TITLE_LIMIT)
    .parse(values.limit);
}

const [, titleLimit] = attempt(parseTitleLimit);
if (titleLimit === null) {
  console.error(
    `Usage: npm run import:catalog -- [--limit N], where N is a positive integer; received "${process.argv.slice(2).join(' ')}"`,
  );
  process.exit(1);
}

await runCommand(async context => {
  try {
    const result = await importCatalog(
      createImportContext(context),
      titleLimit,
    );
    context.logger.info(result, 'import finished');
  } catch (error) {
    if (!(error instanceof TmdbAccessError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
});
