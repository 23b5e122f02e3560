import type {AppNotification} from '@/services/api/generated/api';

export interface NotificationPermission {
  /** Shows the system's prompt if it is still available, and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

/** Receives the notifications that one fetch displayed. */
export type MessageListener = (notifications: AppNotification[]) => void;

export interface PushGateway extends NotificationPermission {
  /** Registers this device for the signed-in account. After one success, it makes no further request. */
  registerToken(): Promise<void>;
  /** Stops delivery and removes displayed notifications. */
  unregisterToken(): Promise<void>;
  /** Displays each pending notification once. Without a registered token, it makes no request. */
  fetchMessages(): Promise<void>;
  /** Returns a function that removes the listener. */
  onMessage(listener: MessageListener): () => void;
}
