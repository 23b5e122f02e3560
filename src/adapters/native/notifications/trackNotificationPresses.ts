import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';
import type {SystemNotifications} from '../../PushGateway';

const PRESSED_IDS_KEY = 'push/pressedIds';
const MAX_PRESSED_ID_COUNT = 50;

/**
 * Resolves to false for a press that is already recorded. A launching press arrives both as an event and
 * as the initial notification, and Android repeats the latter when it restores the app from its recents.
 */
async function recordPress(notificationId: string): Promise<boolean> {
  const pressedIds =
    (await AsyncStorage.getItem(PRESSED_IDS_KEY))?.split(',') ?? [];
  if (pressedIds.includes(notificationId)) {
    return false;
  }
  await AsyncStorage.setItem(
    PRESSED_IDS_KEY,
    [notificationId, ...pressedIds].slice(0, MAX_PRESSED_ID_COUNT).join(','),
  );
  return true;
}

/** Listens at once, and holds a press until the navigator subscribes. */
export function trackNotificationPresses(): SystemNotifications['onNotificationPress'] {
  const mutex = new Mutex();
  let pressListener: ((path: string) => void) | null = null;
  let pendingPath: string | null = null;

  function flushPendingPath(): void {
    if (pressListener && pendingPath !== null) {
      pressListener(pendingPath);
      pendingPath = null;
    }
  }

  async function handlePress({id, data}: Notification = {}): Promise<void> {
    const path = data?.path;
    if (
      id &&
      typeof path === 'string' &&
      (await mutex.runExclusive(() => recordPress(id)))
    ) {
      pendingPath = path;
      flushPendingPath();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    pressListener = listener;
    flushPendingPath();
    void notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification));
    return () => {
      pressListener = null;
    };
  };
}
