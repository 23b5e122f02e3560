import type {ReactNode} from 'react';
import {AccountDataScreen} from '@/screens/account-data/AccountDataScreen';
import {IndexesScreen} from '@/screens/browse/IndexesScreen';
import {StreamingServiceScreen} from '@/screens/browse/StreamingServiceScreen';
import {TitleListScreen} from '@/screens/browse/TitleListScreen';
import {HistoryImportScreen} from '@/screens/history-import/HistoryImportScreen';
import {HomeScreen} from '@/screens/home/HomeScreen';
import {NotificationsScreen} from '@/screens/home/NotificationsScreen';
import {ReleasesScreen} from '@/screens/home/ReleasesScreen';
import {PersonScreen} from '@/screens/person/PersonScreen';
import {LibraryScreen} from '@/screens/profile/LibraryScreen';
import {ProfileScreen} from '@/screens/profile/ProfileScreen';
import {AnswerReviewScreen} from '@/screens/quiz/AnswerReviewScreen';
import {MatchScreen} from '@/screens/quiz/MatchScreen';
import {PlayHubScreen} from '@/screens/quiz/PlayHubScreen';
import {PracticeMatchScreen} from '@/screens/quiz/PracticeMatchScreen';
import {QuizBuilderScreen} from '@/screens/quiz/QuizBuilderScreen';
import {ResultScreen} from '@/screens/quiz/ResultScreen';
import {RankingsScreen} from '@/screens/rankings/RankingsScreen';
import {SearchScreen} from '@/screens/search/SearchScreen';
import {CreditsScreen} from '@/screens/settings/CreditsScreen';
import {SettingsScreen} from '@/screens/settings/SettingsScreen';
import {StoriesScreen} from '@/screens/story/StoriesScreen';
import {StoryScreen} from '@/screens/story/StoryScreen';
import {MyServicesScreen} from '@/screens/streaming-services/MyServicesScreen';
import {SubscriptionAdvisorScreen} from '@/screens/streaming-services/SubscriptionAdvisorScreen';
import {CastScreen} from '@/screens/title/CastScreen';
import {GalleryScreen} from '@/screens/title/GalleryScreen';
import {SeasonScreen} from '@/screens/title/SeasonScreen';
import {TitleScreen} from '@/screens/title/TitleScreen';
import {VideoScreen} from '@/screens/title/VideoScreen';
import {TrophiesScreen} from '@/screens/trophies/TrophiesScreen';
import {WatchlistScreen} from '@/screens/watchlist/WatchlistScreen';
import type {ScreenProps, StackParamList} from './routeTypes';

export const STACK_SCREENS: {
  [Name in keyof StackParamList]: (props: ScreenProps<Name>) => ReactNode;
} = {
  Home: HomeScreen,
  Search: SearchScreen,
  PlayHub: PlayHubScreen,
  Watchlist: WatchlistScreen,
  Profile: ProfileScreen,
  Title: TitleScreen,
  Cast: CastScreen,
  Season: SeasonScreen,
  Gallery: GalleryScreen,
  Video: VideoScreen,
  Person: PersonScreen,
  StreamingService: StreamingServiceScreen,
  Indexes: IndexesScreen,
  TitleList: TitleListScreen,
  Releases: ReleasesScreen,
  Stories: StoriesScreen,
  Story: StoryScreen,
  Notifications: NotificationsScreen,
  QuizBuilder: QuizBuilderScreen,
  Match: MatchScreen,
  PracticeMatch: PracticeMatchScreen,
  Result: ResultScreen,
  AnswerReview: AnswerReviewScreen,
  Rankings: RankingsScreen,
  Trophies: TrophiesScreen,
  Library: LibraryScreen,
  MyServices: MyServicesScreen,
  SubscriptionAdvisor: SubscriptionAdvisorScreen,
  Settings: SettingsScreen,
  Credits: CreditsScreen,
  AccountData: AccountDataScreen,
  HistoryImport: HistoryImportScreen,
};
