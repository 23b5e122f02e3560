import {Mutex} from 'async-mutex';
import type {
  MessageListener,
  SystemNotifications,
  PushGateway,
} from '@/adapters/PushGateway';
import {
  registerPushToken,
  type AppNotification,
} from '@/services/api/generated/api';
import {deliverPendingNotifications} from './deliverPendingNotifications';
import {clearPushStorage, getOrCreatePushToken} from './pushStorage';

/** The operating system's part of push delivery. */
export interface NotificationCenter extends SystemNotifications {
  displayNotification(notification: AppNotification): Promise<void>;
  removeDisplayedNotifications(): Promise<void>;
}

/** Push without a vendor: the device fetches its messages from the server's outbox. */
export function createPushGateway({
  displayNotification,
  removeDisplayedNotifications,
  ...systemNotifications
}: NotificationCenter): PushGateway {
  // The foreground and the background task share this gateway and can overlap.
  const mutex = new Mutex();
  const listeners = new Set<MessageListener>();
  let registeredToken: string | null = null;

  async function registerToken(): Promise<void> {
    if (registeredToken === null) {
      const pushToken = await getOrCreatePushToken();
      await registerPushToken({pushToken});
      registeredToken = pushToken;
    }
  }

  async function unregisterToken(): Promise<void> {
    // The server removes its copy of the token with the session.
    registeredToken = null;
    await Promise.all([clearPushStorage(), removeDisplayedNotifications()]);
  }

  async function fetchMessages(): Promise<void> {
    if (registeredToken === null) {
      return;
    }
    const newNotifications: AppNotification[] = [];
    try {
      await deliverPendingNotifications(registeredToken, async notification => {
        await displayNotification(notification);
        newNotifications.push(notification);
      });
    } finally {
      if (newNotifications.length > 0) {
        listeners.forEach(listener => listener(newNotifications));
      }
    }
  }

  return {
    ...systemNotifications,
    registerToken: () => mutex.runExclusive(registerToken),
    unregisterToken: () => mutex.runExclusive(unregisterToken),
    fetchMessages: () => mutex.runExclusive(fetchMessages),
    onMessage: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
