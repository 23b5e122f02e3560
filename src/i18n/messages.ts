import auth from './messages/auth.json';
import browse from './messages/browse.json';
import common from './messages/common.json';
import history from './messages/history.json';
import home from './messages/home.json';
import notifications from './messages/notifications.json';
import person from './messages/person.json';
import profile from './messages/profile.json';
import quiz from './messages/quiz.json';
import rankings from './messages/rankings.json';
import rating from './messages/rating.json';
import search from './messages/search.json';
import settings from './messages/settings.json';
import story from './messages/story.json';
import streamingServices from './messages/streamingServices.json';
import title from './messages/title.json';
import trophies from './messages/trophies.json';
import watchlist from './messages/watchlist.json';
import widget from './messages/widget.json';

/** One namespace per file; each file holds its three languages. */
export const messages = {
  auth,
  browse,
  common,
  history,
  home,
  notifications,
  person,
  profile,
  quiz,
  rankings,
  rating,
  search,
  settings,
  story,
  streamingServices,
  title,
  trophies,
  watchlist,
  widget,
};
