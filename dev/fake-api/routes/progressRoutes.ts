import type {FakeRoutes} from '../FakeRoutes';

export function createProgressRoutes(): FakeRoutes {
  return {};
}
