import express from 'express';
import {createDevApp, createDevContext} from '../dev/createDevApp.js';
import {createRunningClock, type FakeClock} from '../dev/fakeClock.js';
import {
  createRecordingMailer,
  type RecordingMailer,
} from '../dev/fakeMailer.js';
import type {AppContext} from '../src/context.js';
import {startHttpServer} from '../src/http/startHttpServer.js';
import {runJob} from '../src/jobs/runJob.js';
import {createLogger} from '../src/logger.js';
import {refreshSearchIndex} from '../src/modules/search/memory-index/searchIndex.js';
import {createAbsentSources} from './absentSources.js';
import {createTestDatabase} from './testDatabase.js';

/** A Wednesday, at noon in São Paulo. */
export const E2E_START_TIME = '2027-01-13T12:00:00-03:00';

export interface E2eServer extends AppContext {
  url: string;
  clock: FakeClock;
  mailer: RecordingMailer;
  runJob(jobName: string): Promise<void>;
  close(): Promise<void>;
}

/** Serves the exported preview, and the API under `/api`, on a copy of the template database. */
export async function startE2eServer(
  templateName: string,
  previewDirectory: string,
): Promise<E2eServer> {
  const {database, drop} = await createTestDatabase(templateName);
  const context = createDevContext({
    database,
    clock: createRunningClock(E2E_START_TIME),
    mailer: createRecordingMailer(),
    logger: createLogger('error'),
  });
  await refreshSearchIndex(database);
  const server = await startHttpServer(
    express()
      .use('/api', createDevApp(context))
      .use(express.static(previewDirectory))
      .use((_request, response) =>
        response.sendFile('index.html', {root: previewDirectory}),
      ),
  );
  return {
    ...context,
    url: server.url,
    runJob: jobName =>
      runJob(
        {...context, catalogSources: createAbsentSources(`${server.url}/api`)},
        jobName,
      ),
    close: async () => {
      await server.close();
      await drop();
    },
  };
}
