import type {FakeRoutes} from '../FakeRoutes';

export function createBrowseRoutes(): FakeRoutes {
  return {};
}
