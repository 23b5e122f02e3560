import {seasons} from '../src/db/schema/catalog.js';
import {stories} from '../src/db/schema/editorial.js';
import {enqueueNotifications} from '../src/modules/notifications/enqueueNotifications.js';
import {insertPerson, localizeText, setOffers} from './catalogFactories.js';
import {signInDevice} from './libraryFactories.js';
import {startMatch} from './matchFactories.js';
import {insertQuestions} from './questionFactories.js';
import {insertIndexedTitle} from './searchFactories.js';
import type {TestServer} from './testServer.js';

export const FIXTURE_IDS = {
  titleId: 'series:1396',
  personId: 17_419,
  storyId: 'bastidores',
  streamingServiceId: 'netflix',
  pushToken: 'bia-phone',
};

/** What only the fixture's user may see. */
export const PRIVATE_TEXTS = {
  email: 'bia@example.com',
  review: 'Chorei no final',
  notification: 'Chegou à Netflix',
};

export interface RouteFixture {
  userId: string;
  token: string;
  matchId: string;
  questionIds: string[];
  notificationIds: string[];
}

async function insertCatalog({database}: TestServer): Promise<void> {
  const {titleId, personId, storyId, streamingServiceId} = FIXTURE_IDS;
  await insertIndexedTitle(database, {id: titleId, name: 'Breaking Bad'});
  await insertPerson(database, {id: personId});
  await setOffers(database, titleId, [streamingServiceId]);
  await database
    .insert(seasons)
    .values({titleId, seasonNumber: 1, episodeCount: 7});
  await database.insert(stories).values({
    id: storyId,
    title: 'Bastidores',
    body: 'Texto',
    publishedAt: new Date(0),
  });
}

/** Inserts a row for every kind of id that a route accepts. One user owns those that have an owner. */
export async function createRouteFixture(
  server: TestServer,
): Promise<RouteFixture> {
  const {database, clock} = server;
  const {titleId, pushToken} = FIXTURE_IDS;
  const {email, review, notification} = PRIVATE_TEXTS;
  await insertCatalog(server);
  const questionIds = await insertQuestions(database, 10, {titleId});

  const device = await signInDevice(server, {email, enabledTypes: ['release']});
  const {api, userId, token} = device;
  const text = localizeText(notification);
  await device.addTitle(titleId).expect(200);
  await api.post('/ratings').send({titleId, stars: 5, review}).expect(200);
  await api.put('/push-token').send({pushToken}).expect(204);
  await enqueueNotifications(database, clock.getCurrentTime(), [
    {userId, type: 'release', titleId, heading: text, body: text},
  ]);
  return {
    userId,
    token,
    questionIds,
    matchId: (await startMatch(device)).id,
    notificationIds: (await device.listNotifications()).map(({id}) => id),
  };
}
