import type {Logger} from 'pino';
import type {Database} from './db/database.js';
import type {Mailer} from './mail/mailer.js';
import type {Clock} from './time/clock.js';

/** The dependencies that an entry point hands to `createApp`. */
export interface AppContext {
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** The app appends an image's size and path to this URL. */
  imageBaseUrl: string;
  trustedProxyCount: number;
}
