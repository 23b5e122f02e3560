import type {FakeRoutes} from '../FakeRoutes';

export function createNotificationRoutes(): FakeRoutes {
  return {};
}
