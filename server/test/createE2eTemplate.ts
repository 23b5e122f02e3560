import {createDevContext} from '../dev/createDevApp.js';
import {seedDemoData} from '../dev/demo/seedDemoData.js';
import {createFakeClock} from '../dev/fakeClock.js';
import {createRecordingMailer} from '../dev/fakeMailer.js';
import {seedSampleCatalog} from '../dev/sample-catalog/seedSampleCatalog.js';
import {createLogger} from '../src/logger.js';
import {E2E_START_TIME} from './e2eServer.js';
import {createTestDatabase} from './testDatabase.js';

/** Creates the seeded database that each end-to-end test copies. */
export async function createE2eTemplate(): Promise<{
  name: string;
  url: string;
}> {
  const {database, name, url} = await createTestDatabase();
  const context = createDevContext({
    database,
    clock: createFakeClock(E2E_START_TIME),
    mailer: createRecordingMailer(),
    logger: createLogger('error'),
  });
  await seedSampleCatalog(context);
  await seedDemoData(context);
  // PostgreSQL copies a database only while nothing is connected to it.
  await database.$client.end();
  return {name, url};
}
