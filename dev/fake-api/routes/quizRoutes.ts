import type {FakeRoutes} from '../FakeRoutes';

export function createQuizRoutes(): FakeRoutes {
  return {};
}
