import type {LibraryPage} from '@/services/api/generated/api';
import {
  createLibraryItem,
  createProfile,
  createRanking,
  createTrophyRoom,
} from '../factories/progressFactories';
import type {FakeRoutes} from '../FakeRoutes';

export function createProgressRoutes(): FakeRoutes {
  return {
    'GET /rankings/:period': () => createRanking(),
    'GET /trophies': () => createTrophyRoom(),
    'GET /profile': () => createProfile(),
    'GET /library/:list': (): LibraryPage => ({
      items: [createLibraryItem()],
      nextCursor: null,
    }),
  };
}
