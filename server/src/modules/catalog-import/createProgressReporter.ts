import {Duration} from 'luxon';
import type {Logger} from 'pino';

const LOG_INTERVAL_MS = 5000;

/** Returns a function that takes the number of titles processed since its previous call. */
export function createProgressReporter(
  logger: Logger,
  totalCount: number,
): (titleCount: number) => void {
  const startTimeMs = performance.now();
  let lastLogTimeMs = -Infinity;
  let processedCount = 0;

  return titleCount => {
    processedCount += titleCount;
    const timeMs = performance.now();
    if (
      timeMs - lastLogTimeMs < LOG_INTERVAL_MS &&
      processedCount < totalCount
    ) {
      return;
    }
    lastLogTimeMs = timeMs;
    const remainingMs =
      ((timeMs - startTimeMs) / processedCount) * (totalCount - processedCount);
    logger.info(
      `${processedCount} of ${totalCount} titles, ${Duration.fromMillis(remainingMs).toFormat('h:mm:ss')} remaining`,
    );
  };
}
