import {notificationPrefs, sessions} from '../../db/schema/accounts.js';
import {
  interactions,
  ratings,
  receivedEdits,
  resumeStates,
} from '../../db/schema/library.js';
import {matches} from '../../db/schema/matches.js';
import {
  notifications,
  pendingDeliveries,
  pushDevices,
} from '../../db/schema/notifications.js';
import {
  progress,
  streakDates,
  titleXpAwards,
} from '../../db/schema/progress.js';
import {answeredQuestions, questionReports} from '../../db/schema/questions.js';
import {
  trophyCounters,
  trophyEventKeys,
  userTrophies,
} from '../../db/schema/trophies.js';
import {watchlistItems} from '../../db/schema/watchlist.js';

/**
 * Every table with a `user_id`, except `ranking_entries`, whose rows outlive
 * the account. The keys are the sections of the JSON export.
 */
export const USER_TABLES = {
  watchlistItems,
  interactions,
  ratings,
  resumeStates,
  receivedEdits,
  progress,
  streakDates,
  titleXpAwards,
  matches,
  answeredQuestions,
  questionReports,
  userTrophies,
  trophyCounters,
  trophyEventKeys,
  notificationPrefs,
  notifications,
  pendingDeliveries,
  pushDevices,
  sessions,
};
