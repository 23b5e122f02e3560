import {createPlayHub, createPracticePack} from '../factories/quizFactories';
import type {FakeRoutes} from '../FakeRoutes';

export function createQuizRoutes(): FakeRoutes {
  return {
    'GET /play': () => createPlayHub(),
    'GET /practice-pack': () => createPracticePack(),
  };
}
