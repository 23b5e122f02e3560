import {onlineManager} from '@tanstack/react-query';
import type {PushGateway} from '@/adapters/PushGateway';

const POLL_INTERVAL_MS = 2000;

/** Stands in for the phone's background task, at a much shorter interval. */
export function startMessagePolling(pushGateway: PushGateway): void {
  setTimeout(async () => {
    if (onlineManager.isOnline()) {
      await pushGateway.fetchMessages().catch(() => undefined);
    }
    startMessagePolling(pushGateway);
  }, POLL_INTERVAL_MS);
}
