import type {AppNotification} from '@/services/api/generated/api';

export interface PushGateway {
  /** Resolves to whether the system allows notifications. */
  requestPermission(): Promise<boolean>;
  /** Registers this device for the signed-in account and starts delivery. */
  registerToken(): Promise<void>;
  /** Stops delivery and removes displayed notifications. */
  unregisterToken(): Promise<void>;
  /** Returns a function that removes the listener. */
  onMessage(listener: (notification: AppNotification) => void): () => void;
}
