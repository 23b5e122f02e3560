import type {Route} from './http/defineRoute.js';
import {accountRoutes} from './modules/account/routes.js';
import {accountDataRoutes} from './modules/account-data/routes.js';
import {authRoutes} from './modules/auth/routes.js';
import {catalogRoutes} from './modules/catalog/routes.js';
import {healthRoutes} from './modules/health/routes.js';
import {historyImportRoutes} from './modules/history-import/routes.js';
import {homeRoutes} from './modules/home/routes.js';
import {matchRoutes} from './modules/matches/routes.js';
import {notificationRoutes} from './modules/notifications/routes.js';
import {profileRoutes} from './modules/profile/routes.js';
import {progressRoutes} from './modules/progress/routes.js';
import {questionRoutes} from './modules/questions/routes.js';
import {rankingRoutes} from './modules/rankings/routes.js';
import {ratingRoutes} from './modules/ratings/routes.js';
import {resumeRoutes} from './modules/resume/routes.js';
import {searchRoutes} from './modules/search/routes.js';
import {storyRoutes} from './modules/stories/routes.js';
import {streamingServiceRoutes} from './modules/streaming-services/routes.js';
import {trophyRoutes} from './modules/trophies/routes.js';
import {watchlistRoutes} from './modules/watchlist/routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...homeRoutes,
  ...catalogRoutes,
  ...searchRoutes,
  ...storyRoutes,
  ...streamingServiceRoutes,
  ...watchlistRoutes,
  ...ratingRoutes,
  ...resumeRoutes,
  ...notificationRoutes,
  ...questionRoutes,
  ...matchRoutes,
  ...progressRoutes,
  ...rankingRoutes,
  ...trophyRoutes,
  ...profileRoutes,
  ...historyImportRoutes,
  ...accountDataRoutes,
];
