import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {afterAll, beforeEach, inject} from 'vitest';
import {createFakeClock, type FakeClock} from '../dev/fakeClock.js';
import {
  createRecordingMailer,
  type RecordingMailer,
} from '../dev/fakeMailer.js';
import {createApp} from '../src/app.js';
import type {CatalogSourceConfig} from '../src/config.js';
import type {AppContext} from '../src/context.js';
import type {users} from '../src/db/schema/accounts.js';
import {startExpressServer} from '../src/http/startExpressServer.js';
import {runJob} from '../src/jobs/runJob.js';
import {createLogger} from '../src/logger.js';
import {findOrCreateUser} from '../src/modules/account/findOrCreateUser.js';
import {createSession} from '../src/modules/auth/createSession.js';
import {invalidateCatalogCache} from '../src/modules/catalog/catalogCache.js';
import {refreshSearchIndex} from '../src/modules/search/memory-index/searchIndex.js';
import {createAbsentSources} from './absentSources.js';
import {resetIdSequence} from './idSequence.js';
import {createTestDatabase, deleteAllRows} from './testDatabase.js';

/** A Monday, at noon in São Paulo. */
export const TEST_START_TIME = '2027-01-11T12:00:00-03:00';

export interface TestUser {
  userId: string;
  token: string;
  /** Sends the user's bearer token. */
  api: supertest.Agent;
}

export interface TestServer extends AppContext {
  url: string;
  clock: FakeClock;
  mailer: RecordingMailer;
  /** Sends no token. */
  api: supertest.Agent;
  /** Creates a user and a session; the same `email` again gives a second device. */
  signIn(user?: Partial<typeof users.$inferInsert>): Promise<TestUser>;
  runJob(jobName: string, catalogSources?: CatalogSourceConfig): Promise<void>;
}

/** Starts the app on a database of its own. Each test begins with no rows, at `TEST_START_TIME`. */
export async function setUpTestServer(
  logger = createLogger('error'),
): Promise<TestServer> {
  resetIdSequence();
  const {database, drop} = await createTestDatabase(inject('templateName'));
  const context = {
    database,
    clock: createFakeClock(TEST_START_TIME),
    mailer: createRecordingMailer(),
    logger,
    imageBaseUrl: '/artwork',
    trustedProxyCount: 0,
  };
  const server = await startExpressServer(createApp(context));

  beforeEach(async () => {
    await deleteAllRows(database);
    invalidateCatalogCache(database);
    await refreshSearchIndex(database);
    context.clock.setTime(TEST_START_TIME);
    context.mailer.sentMails.length = 0;
  });
  afterAll(async () => {
    await server.close();
    await drop();
  });

  return {
    ...context,
    url: server.url,
    api: supertest.agent(server.url),
    signIn: async (user = {}) => {
      const userId = await findOrCreateUser(database, {
        createdAt: context.clock.getCurrentTime(),
        ...user,
        email: user.email ?? `${randomUUID()}@example.com`,
      });
      const {token} = await createSession(context, userId);
      return {
        userId,
        token,
        api: supertest.agent(server.url).auth(token, {type: 'bearer'}),
      };
    },
    runJob: (jobName, catalogSources = createAbsentSources(server.url)) =>
      runJob({...context, catalogSources}, jobName),
  };
}
