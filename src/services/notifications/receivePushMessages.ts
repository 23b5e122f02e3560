import type {PushGateway} from '@/adapters/PushGateway';

/** It never rejects: after a failure, the messages stay in the server's outbox for the next call. */
export async function receivePushMessages(
  pushGateway: PushGateway,
): Promise<void> {
  await pushGateway
    .registerToken()
    .then(pushGateway.fetchMessages)
    .catch(() => undefined);
}
