import type {FakeRoutes} from '../FakeRoutes';

export function createHomeRoutes(): FakeRoutes {
  return {};
}
