import type {FakeRoutes} from '../FakeRoutes';

export function createTitleRoutes(): FakeRoutes {
  return {};
}
