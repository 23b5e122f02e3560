import type {RequestContext} from '../../http/defineRoute.js';
import {getDailyQuiz} from '../matches/getDailyQuiz.js';
import {getUnfinishedMatch} from '../matches/getUnfinishedMatch.js';
import {countUnreadNotifications} from '../notifications/countUnreadNotifications.js';
import {getProgress} from '../progress/getProgress.js';
import {getLastTitle} from '../resume/getLastTitle.js';
import {listStories} from '../stories/listStories.js';
import {getCatalogSections} from './getCatalogSections.js';
import type {Home} from './schemas.js';

export async function getHome(context: RequestContext): Promise<Home> {
  const [
    catalogSections,
    storyPage,
    progress,
    dailyQuiz,
    unfinishedMatch,
    lastTitle,
    unreadNotificationCount,
  ] = await Promise.all([
    getCatalogSections(context),
    listStories(context),
    getProgress(context),
    getDailyQuiz(context),
    getUnfinishedMatch(context),
    getLastTitle(context),
    countUnreadNotifications(context),
  ]);
  return {
    ...catalogSections,
    stories: storyPage.items,
    progress,
    dailyQuiz,
    unfinishedMatch,
    lastTitle,
    unreadNotificationCount,
  };
}
