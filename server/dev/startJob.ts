import {checkDatabaseOrExit} from '../src/db/checkDatabase.js';
import {connectDatabase} from '../src/db/database.js';
import {runJob} from '../src/jobs/runJob.js';
import {createLogger} from '../src/logger.js';
import {systemClock as clock} from '../src/time/clock.js';
import {
  getFakeSourceConfig,
  startFakeSources,
} from './fake-sources/startFakeSources.js';
import {getLocalDatabaseUrl} from './localDatabases.js';
import {loadSampleCatalog} from './sample-catalog/loadSampleCatalog.js';

const databaseUrl = getLocalDatabaseUrl();
await checkDatabaseOrExit(databaseUrl);

const logger = createLogger();
const database = connectDatabase(databaseUrl, logger);
const sources = await startFakeSources(await loadSampleCatalog(), clock);
await runJob(
  {database, clock, logger, catalogSources: getFakeSourceConfig(sources.url)},
  process.argv[2] ?? '',
);
await sources.close();
await database.$client.end();
