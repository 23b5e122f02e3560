import {DrizzleQueryError} from 'drizzle-orm';
import {
  pino,
  stdSerializers,
  type DestinationStream,
  type Level,
  type Logger,
} from 'pino';

/** A `DrizzleQueryError` message lists the query's parameters, which hold users' data. */
function serializeError(error: Error): object {
  if (error instanceof DrizzleQueryError) {
    return {
      query: error.query,
      message: error.cause?.message,
      stack: error.cause?.stack,
    };
  }
  const {type, message, stack} = stdSerializers.err(error);
  return {type, message, stack};
}

export function createLogger(
  level: Level | 'silent' = 'info',
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
