import type {FakeRoutes} from './FakeRoutes';
import {createAccountRoutes} from './routes/accountRoutes';
import {createBrowseRoutes} from './routes/browseRoutes';
import {createHistoryRoutes} from './routes/historyRoutes';
import {createHomeRoutes} from './routes/homeRoutes';
import {createNotificationRoutes} from './routes/notificationRoutes';
import {createProgressRoutes} from './routes/progressRoutes';
import {createPushRoutes} from './routes/pushRoutes';
import {createQuizRoutes} from './routes/quizRoutes';
import {createTitleRoutes} from './routes/titleRoutes';
import {createWatchlistRoutes} from './routes/watchlistRoutes';

export function createDefaultRoutes(): FakeRoutes {
  return {
    ...createAccountRoutes(),
    ...createBrowseRoutes(),
    ...createHistoryRoutes(),
    ...createHomeRoutes(),
    ...createNotificationRoutes(),
    ...createProgressRoutes(),
    ...createPushRoutes(),
    ...createQuizRoutes(),
    ...createTitleRoutes(),
    ...createWatchlistRoutes(),
  };
}
