import type {AppNotification} from '@/services/api/generated/api';

export interface SystemNotifications {
  /** Shows the system's prompt if it is still available, and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /**
   * Reports the deep link path of each pressed notification once, including the
   * one that launched the app. Returns a function that removes the listener.
   */
  onNotificationPress(listener: (path: string) => void): () => void;
}

/** Receives the notifications that one fetch displayed. */
export type MessageListener = (notifications: AppNotification[]) => void;

export interface PushGateway extends SystemNotifications {
  /** Registers this device for the signed-in account. After one success, it makes no further request. */
  registerToken(): Promise<void>;
  /** Stops delivery and removes displayed notifications. */
  unregisterToken(): Promise<void>;
  /** Displays each pending notification once. Without a registered token, it makes no request. */
  fetchMessages(): Promise<void>;
  /** Returns a function that removes the listener. */
  onMessage(listener: MessageListener): () => void;
}
