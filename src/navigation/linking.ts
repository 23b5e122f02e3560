import {
  getStateFromPath,
  type LinkingOptions,
  type PathConfig,
  type PathConfigMap,
} from '@react-navigation/native';
import {FIRST_ROUTE_BY_TAB} from './routeRules';
import type {RootParamList, StackParamList, TabName} from './routeTypes';

export const LINK_PREFIX = 'matine://';

const DETAIL_PATHS: PathConfigMap<StackParamList> = {
  Title: 'title/:titleId',
  Cast: 'title/:titleId/cast',
  Season: {
    path: 'title/:titleId/season/:seasonNumber',
    parse: {seasonNumber: Number},
  },
  Gallery: {
    path: 'title/:titleId/gallery/:imageIndex',
    parse: {imageIndex: Number},
  },
  Video: 'title/:titleId/video/:youtubeKey',
  Person: {path: 'person/:personId', parse: {personId: Number}},

  StreamingService: 'service/:streamingServiceId',
  Indexes: 'indexes/:index',
  TitleList: {
    path: 'titles/:heading',
    parse: {genre: Number, decade: Number, franchiseId: Number},
  },

  Releases: 'releases',
  Stories: 'stories',
  Story: 'story/:storyId',
  Notifications: 'notifications',

  QuizBuilder: 'quiz-builder',
  Match: 'match/:matchId',
  PracticeMatch: 'practice',
  Result: 'match/:matchId/result',
  AnswerReview: 'match/:matchId/answers',

  Rankings: 'rankings',
  Trophies: 'trophies',
  Library: 'library/:list',

  MyServices: 'my-services',
  SubscriptionAdvisor: 'subscription-advisor',

  Settings: 'settings',
  Credits: 'credits',
  AccountData: 'account-data',
  HistoryImport: 'history-import',
};

function createTabConfig(
  tabName: TabName,
  path: string,
): PathConfig<StackParamList> {
  const firstRouteName = FIRST_ROUTE_BY_TAB[tabName];
  return {
    path,
    initialRouteName: firstRouteName,
    screens: {[firstRouteName]: '', ...DETAIL_PATHS},
  };
}

/** `matine://title/movie:603` opens in Home; a tab's path in front, as in `matine://play/rankings`, selects that tab. */
export const linking: LinkingOptions<RootParamList> = {
  prefixes: [LINK_PREFIX],
  // The root path names no screen, so a guest opens on the Play hub.
  getStateFromPath: (path, config) =>
    ['', '/'].includes(path) ? undefined : getStateFromPath(path, config),
  config: {
    screens: {
      Tabs: {
        screens: {
          HomeTab: createTabConfig('HomeTab', ''),
          SearchTab: createTabConfig('SearchTab', 'search'),
          PlayTab: createTabConfig('PlayTab', 'play'),
          WatchlistTab: createTabConfig('WatchlistTab', 'watchlist'),
          ProfileTab: createTabConfig('ProfileTab', 'profile'),
        },
      },
    },
  },
};
