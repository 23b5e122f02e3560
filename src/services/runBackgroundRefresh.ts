import type {AppStore} from '@/store/createAppStore';
import {selectLocale, selectUser, selectWatchlist} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {getPlayHub, listReleases} from './api/generated/api';
import {receivePushMessages} from './notifications/receivePushMessages';
import {planReminders} from './reminders/planReminders';
import {synchronizeAccount} from './sync/synchronizeAccount';
import {
  createSignedOutSnapshot,
  createWidgetSnapshot,
} from './widget/createWidgetSnapshot';

function waitUntilReady(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfReady);
    function resolveIfReady(): void {
      if (store.getState().appStatus.isReady) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfReady();
  });
}

function refreshWidgetAndReminders(): AppThunk {
  return async (_dispatch, getState, {adapters}) => {
    const user = selectUser(getState());
    // After a failed sync, the server's progress can lack an unsent match.
    if (!user || getState().appStatus.hasSyncFailed) {
      return;
    }
    const {locale, notificationPrefs: prefs} = user;
    const [releases, playHub] = await Promise.all([
      listReleases(),
      prefs.streak || prefs.daily ? getPlayHub() : undefined,
    ]);
    const watchlist = selectWatchlist(getState());
    const now = new Date();
    await Promise.all([
      adapters.widgetStore.saveSnapshot(
        createWidgetSnapshot({watchlist, releases, locale}, now),
      ),
      adapters.reminderScheduler.replaceReminders(
        planReminders({...playHub, prefs, locale}, now),
      ),
    ]);
  };
}

function refreshDevice(): AppThunk {
  return async (dispatch, getState, {adapters}) => {
    await dispatch(synchronizeAccount());
    if (getState().session.status === 'signedIn') {
      await receivePushMessages(adapters.pushGateway);
      await dispatch(refreshWidgetAndReminders());
    } else {
      await adapters.widgetStore.saveSnapshot(
        createSignedOutSnapshot(selectLocale(getState())),
      );
    }
  };
}

/** The work of `BackgroundEffects`, for when the system runs the app without mounting it. */
export async function runBackgroundRefresh(store: AppStore): Promise<void> {
  await waitUntilReady(store);
  await store.dispatch(refreshDevice());
}
