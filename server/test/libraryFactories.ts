import {range} from 'es-toolkit';
import type supertest from 'supertest';
import {
  notificationPrefs,
  type NotificationType,
  type users,
} from '../src/db/schema/accounts.js';
import {titles} from '../src/db/schema/catalog.js';
import type {AppNotification} from '../src/modules/notifications/schemas.js';
import type {WatchlistDelta} from '../src/modules/watchlist/schemas.js';
import {localizeText} from './catalogFactories.js';
import type {TestServer, TestUser} from './testServer.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface DeviceOptions extends Partial<typeof users.$inferInsert> {
  clockSkewMs?: number;
  enabledTypes?: NotificationType[];
}

interface TestDevice extends TestUser {
  getDeviceTime(): string;
  /** `updatedAt` defaults to the device's current time. */
  addTitle(titleId: string, updatedAt?: string): supertest.Test;
  removeTitle(titleId: string, updatedAt?: string): supertest.Test;
  pullWatchlist(since?: number): Promise<WatchlistDelta>;
  listTitleIds(): Promise<string[]>;
  listNotifications(): Promise<AppNotification[]>;
}

/** Devices share one account unless `email` differs. */
export async function signInDevice(
  {signIn, clock, database}: TestServer,
  {clockSkewMs = 0, enabledTypes = [], ...user}: DeviceOptions = {},
): Promise<TestDevice> {
  const session = await signIn({email: 'ana@example.com', ...user});
  const {api, userId} = session;
  for (const type of enabledTypes) {
    await database
      .insert(notificationPrefs)
      .values({userId, type, enabled: true});
  }
  const getDeviceTime = (): string =>
    new Date(clock.getCurrentTime().getTime() + clockSkewMs).toISOString();
  const uploadChange = (
    titleId: string,
    deleted: boolean,
    updatedAt = getDeviceTime(),
  ): supertest.Test =>
    api.post('/watchlist/sync').send({
      clientTimestamp: getDeviceTime(),
      changes: [{titleId, deleted, updatedAt}],
    });
  const pullWatchlist = async (since?: number): Promise<WatchlistDelta> =>
    (await api.get('/watchlist').query({since}).expect(200)).body;
  return {
    ...session,
    getDeviceTime,
    pullWatchlist,
    addTitle: (titleId, updatedAt) => uploadChange(titleId, false, updatedAt),
    removeTitle: (titleId, updatedAt) => uploadChange(titleId, true, updatedAt),
    listTitleIds: async () =>
      (await pullWatchlist()).items.map(item => item.titleId),
    listNotifications: async () =>
      (await api.get('/notifications').expect(200)).body.items,
  };
}

/** Inserts `movie:1` to `movie:<titleCount>` in one statement and returns their ids. */
export async function insertNumberedTitles(
  {database, clock}: TestServer,
  titleCount: number,
): Promise<string[]> {
  const titleIds = range(1, titleCount + 1).map(number => `movie:${number}`);
  await database.insert(titles).values(
    titleIds.map(id => ({
      id,
      type: 'movie' as const,
      name: localizeText(id),
      originalName: id,
      originalLanguage: 'en',
      fetchedAt: clock.getCurrentTime(),
    })),
  );
  return titleIds;
}
