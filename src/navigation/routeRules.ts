import type {StackParamList, TabName} from './routeTypes';

type RouteName = keyof StackParamList;

export const FIRST_ROUTE_BY_TAB = {
  HomeTab: 'Home',
  SearchTab: 'Search',
  PlayTab: 'PlayHub',
  WatchlistTab: 'Watchlist',
  ProfileTab: 'Profile',
} as const satisfies Record<TabName, RouteName>;

/** These hide the tab bar. */
export const FULL_SCREEN_ROUTES: ReadonlySet<string> = new Set<RouteName>([
  'Gallery',
  'Video',
  'QuizBuilder',
  'Match',
  'PracticeMatch',
  'Result',
  'AnswerReview',
]);

/** These fill a tablet's width with artwork or a grid. The others keep to a centered column. */
export const FULL_WIDTH_ROUTES: ReadonlySet<string> = new Set<RouteName>([
  'Home',
  'Search',
  'Title',
  'Gallery',
  'Person',
  'StreamingService',
  'Indexes',
  'TitleList',
  'Releases',
  'Stories',
  'PlayHub',
  'Watchlist',
  'Profile',
  'Library',
  'Trophies',
]);

/** On any other route, a guest sees the sign-in prompt. */
export const GUEST_ROUTES: ReadonlySet<string> = new Set<RouteName>([
  'PlayHub',
  'PracticeMatch',
  'Result',
  'AnswerReview',
  'Settings',
  'Credits',
]);
