import type {AppContext} from '../../../context.js';
import {refreshSearchIndex} from './searchIndex.js';

const POLL_INTERVAL_MS = 1000;
/** While an import changes the catalog continuously, rebuilding takes at most this share of the time. */
const MAX_REBUILD_TIME_SHARE = 0.1;

/** Builds the search index, then keeps it current until `stop` is called. */
export async function startSearchIndexRefresh({
  database,
  logger,
}: Pick<AppContext, 'database' | 'logger'>): Promise<{stop(): Promise<void>}> {
  await refreshSearchIndex(database);

  let timer: NodeJS.Timeout;
  let currentRefresh = Promise.resolve();
  const scheduleRefresh = (delayMs: number): void => {
    timer = setTimeout(
      () => {
        currentRefresh = runRefresh();
      },
      Math.max(delayMs, POLL_INTERVAL_MS),
    );
  };
  const runRefresh = async (): Promise<void> => {
    try {
      const startTime = performance.now();
      await refreshSearchIndex(database);
      scheduleRefresh((performance.now() - startTime) / MAX_REBUILD_TIME_SHARE);
    } catch (error) {
      logger.warn({err: error}, 'search index refresh failed');
      scheduleRefresh(POLL_INTERVAL_MS);
    }
  };
  scheduleRefresh(POLL_INTERVAL_MS);

  return {
    stop: async () => {
      await currentRefresh;
      clearTimeout(timer);
    },
  };
}
