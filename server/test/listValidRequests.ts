import {randomUUID} from 'node:crypto';
import type {Route} from '../src/http/defineRoute.js';
import {encodeCursor} from '../src/modules/search/cursor.js';
import {CORRECT_OPTION_KEY} from './matchFactories.js';
import {FIXTURE_IDS, PRIVATE_TEXTS, type RouteFixture} from './routeFixture.js';
import type {RouteRequest} from './sendRouteRequest.js';
import {TEST_START_TIME as time} from './testServer.js';

type RequestsByOperationId = Record<string, RouteRequest[]>;

const {titleId, personId, storyId, streamingServiceId, pushToken} = FIXTURE_IDS;
const {email} = PRIVATE_TEXTS;
const deviceDate = '2027-01-11';
const editTimes = {clientTimestamp: time, updatedAt: time};

const CATALOG_REQUESTS: RequestsByOperationId = {
  getTitle: [{params: {id: titleId}}],
  getSeason: [{params: {id: titleId, seasonNumber: 1}}],
  getPerson: [{params: {id: personId}}],
  getStory: [{params: {id: storyId}}],
  getStreamingService: [{params: {id: streamingServiceId}}],
  countTitleQuestions: [{query: {titleId}}],
  searchCatalog: [
    {query: {query: 'breaking'}},
    {query: {sort: 'newest', cursor: encodeCursor({lastKey: '2000'})}},
  ],
};

const ACCOUNT_REQUESTS: RequestsByOperationId = {
  sendSignInCode: [{body: {email}}],
  verifySignInCode: [{body: {email, code: '123456'}}],
  updateAccount: [
    {
      body: {
        notificationPrefs: {release: false},
        streamingServiceIds: [streamingServiceId],
      },
    },
  ],
  exportAccountData: [{params: {format: 'json'}}, {params: {format: 'csv'}}],
  registerPushToken: [{body: {pushToken}}],
  listPendingNotifications: [{query: {pushToken}}],
  getRanking: [{params: {period: 'weekly'}}],
};

const activity = {
  listedAt: time,
  watchedAt: time,
  favoritedAt: time,
  rating: {stars: 3, review: 'Bom', createdAt: time, updatedAt: time},
  isBackup: true,
};

const LIBRARY_REQUESTS: RequestsByOperationId = {
  syncWatchlist: [
    {
      body: {
        clientTimestamp: time,
        changes: [{titleId, deleted: true, updatedAt: time}],
      },
    },
  ],
  updateInteraction: [
    {params: {titleId}, body: {...editTimes, watched: false}},
  ],
  saveRating: [{body: {titleId, stars: 1}}],
  deleteRating: [{params: {titleId}, query: editTimes}],
  listLibraryTitles: [{params: {list: 'ratings'}}],
  updateResume: [{body: {...editTimes, lastTitleId: titleId}}],
  previewHistoryImport: [
    {
      body: {
        files: [{path: 'watched.csv', text: 'Name,Year\nBreaking Bad,1999'}],
      },
    },
  ],
  importHistoryEntries: [{body: {entries: [{titleId, activity}]}}],
};

function listOwnedIdRequests({
  matchId,
  questionIds,
  notificationIds,
}: RouteFixture): RequestsByOperationId {
  const params = {id: matchId};
  return {
    acknowledgeNotifications: [{body: {pushToken, notificationIds}}],
    getMatch: [{params}],
    serveQuestion: [{params}],
    quitMatch: [{params}],
    submitAnswer: [{params, body: {questionIndex: 0, optionIndex: 0}}],
    reportQuestion: [{params, body: {questionIndex: 0, reason: 'unclear'}}],
    createMatch: [
      {body: {id: matchId, mode: 'competitive'}},
      {
        body: {
          mode: 'custom',
          scope: {mode: 'practice', genreId: 18},
          questionCount: 5,
        },
      },
      {
        body: {
          id: randomUUID(),
          offline: true,
          abandoned: true,
          deviceDate,
          answers: [
            {questionId: questionIds[0], optionKey: CORRECT_OPTION_KEY},
          ],
        },
      },
    ],
  };
}

/** The requests have the fixture's token. A route needs an entry in this file when it has required input. */
export function listValidRequests(
  {contract}: Route,
  fixture: RouteFixture,
): RouteRequest[] {
  const requests = {
    ...CATALOG_REQUESTS,
    ...ACCOUNT_REQUESTS,
    ...LIBRARY_REQUESTS,
    ...listOwnedIdRequests(fixture),
  }[contract.operationId] ?? [{}];
  return requests.map(request => ({...request, token: fixture.token}));
}
