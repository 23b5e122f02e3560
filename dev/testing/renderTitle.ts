import type {TitleDetails} from '@/services/api/generated/api';
import {createTitleDetails} from '../fake-api/factories/titleFactories';
import {createTitleRoutes} from '../fake-api/routes/titleRoutes';
import {renderApp, type TestApp} from './renderApp';

/** Serves one title, `movie:603` by default, and opens its page unless `options` has another path. */
export function renderTitle(
  overrides: Partial<TitleDetails> = {},
  options: Parameters<typeof renderApp>[0] = {},
): Promise<TestApp> {
  const title = createTitleDetails(overrides);
  return renderApp({
    path: `title/${title.id}`,
    ...options,
    routes: {...createTitleRoutes([title]), ...options.routes},
  });
}
