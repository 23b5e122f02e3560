import closeWithGrace from 'close-with-grace';
import {listenerConfigSchema, loadConfig} from '../src/config.js';
import {connectDatabase} from '../src/db/database.js';
import {migrateDatabase} from '../src/db/migrateDatabase.js';
import {startHttpServer} from '../src/http/startHttpServer.js';
import {createLogger} from '../src/logger.js';
import {startSearchIndexRefresh} from '../src/modules/search/memory-index/startSearchIndexRefresh.js';
import {systemClock} from '../src/time/clock.js';
import {createDevApp, createDevContext} from './createDevApp.js';
import {DEMO_CODE, DEMO_EMAIL} from './demo/demoLogin.js';
import {seedDemoData} from './demo/seedDemoData.js';
import {consoleMailer} from './fakeMailer.js';
import {createDatabaseIfAbsent, getLocalDatabaseUrl} from './localDatabases.js';
import {seedSampleCatalog} from './sample-catalog/seedSampleCatalog.js';

function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

const {HOST, PORT} = loadConfig(listenerConfigSchema);
const databaseUrl = getLocalDatabaseUrl();
await createDatabaseIfAbsent(databaseUrl).catch(exitWithMessage);

const logger = createLogger('warn');
const database = connectDatabase(databaseUrl, logger);
const context = createDevContext({
  database,
  logger,
  clock: systemClock,
  mailer: consoleMailer,
});

console.log('Loading the sample data…');
await migrateDatabase(database);
await seedSampleCatalog(context);
await seedDemoData(context);
const searchIndexRefresh = await startSearchIndexRefresh(context);

const server = await startHttpServer(createDevApp(context), HOST, PORT).catch(
  exitWithMessage,
);
closeWithGrace({delay: 2000}, async () => {
  await Promise.all([server.close(), searchIndexRefresh.stop()]);
  await database.$client.end();
});

console.log(`API listening on ${server.url}`);
// The root `npm run dev` waits for this message before it starts the app.
process.send?.({
  apiUrl: server.url,
  demoEmail: DEMO_EMAIL,
  demoCode: DEMO_CODE,
});
