import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {SearchCatalogParams} from '@/services/api/generated/api';

/** Every tab's stack has these routes. Parameters are ids and short values, never whole objects. */
export type StackParamList = {
  Home: undefined;
  Search: undefined;
  PlayHub: undefined;
  Watchlist: undefined;
  Profile: undefined;

  Title: {titleId: string};
  Cast: {titleId: string};
  Season: {titleId: string; seasonNumber: number};
  Gallery: {titleId: string; imageIndex: number};
  Video: {titleId: string; youtubeKey: string};
  Person: {personId: number};

  StreamingService: {streamingServiceId: string};
  Indexes: {
    index: 'genres' | 'decades' | 'countries' | 'franchises' | 'dramas';
  };
  TitleList: {heading: string} & Pick<
    SearchCatalogParams,
    'type' | 'genre' | 'decade' | 'country' | 'franchiseId'
  >;

  Releases: undefined;
  Stories: undefined;
  Story: {storyId: string};
  Notifications: undefined;

  QuizBuilder: {titleId?: string} | undefined;
  Match: {matchId: string};
  PracticeMatch: undefined;
  Result: {matchId: string};
  AnswerReview: {matchId: string};

  Rankings: undefined;
  Trophies: undefined;
  Library: {list: 'ratings' | 'watched' | 'favorites'};

  MyServices: undefined;
  SubscriptionAdvisor: undefined;

  Settings: undefined;
  Credits: undefined;
  AccountData: undefined;
  HistoryImport: undefined;
};

export type TabName =
  'HomeTab' | 'SearchTab' | 'PlayTab' | 'WatchlistTab' | 'ProfileTab';

export type TabParamList = Record<
  TabName,
  NavigatorScreenParams<StackParamList> | undefined
>;

export type RootParamList = {
  SignIn: undefined;
  VerifyCode: {email: string};
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type StackNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

export interface ScreenProps<RouteName extends keyof StackParamList> {
  route: RouteProp<StackParamList, RouteName>;
}
