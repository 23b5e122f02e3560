import type {
  Home,
  ReleasePage,
  Story,
  StoryPage,
} from '@/services/api/generated/api';
import {createHome, createStory} from '../factories/homeFactories';
import type {FakeRoutes} from '../FakeRoutes';

export function createHomeRoutes(): FakeRoutes {
  return {
    'GET /home': (): Home => createHome(),
    'GET /releases': (): ReleasePage => ({
      startDate: '2027-01-11',
      endDate: '2027-01-17',
      items: [],
      nextCursor: null,
    }),
    'GET /stories': (): StoryPage => ({
      items: [createStory()],
      nextCursor: null,
    }),
    'GET /stories/:id': (): Story => createStory(),
  };
}
