import type {FakeRoutes} from '../FakeRoutes';

export function createHistoryRoutes(): FakeRoutes {
  return {};
}
