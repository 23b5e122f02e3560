import closeWithGrace from 'close-with-grace';
import {createApp} from './app.js';
import {loadConfig, serverConfigSchema} from './config.js';
import {checkDatabaseOrExit} from './db/checkDatabase.js';
import {connectDatabase} from './db/database.js';
import {startExpressServer} from './http/startExpressServer.js';
import {startScheduler} from './jobs/startScheduler.js';
import {createLogger} from './logger.js';
import {createSmtpMailer} from './mail/mailer.js';
import {startSearchIndexRefresh} from './modules/search/memory-index/startSearchIndexRefresh.js';
import {systemClock} from './time/clock.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = loadConfig(serverConfigSchema);
await checkDatabaseOrExit(config.DATABASE_URL, 'SELECT FROM users LIMIT 0');

const logger = createLogger();
const database = connectDatabase(config.DATABASE_URL, logger);
const app = createApp({
  database,
  logger,
  clock: systemClock,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  imageBaseUrl: config.TMDB_IMAGE_URL,
  trustedProxyCount: config.TRUSTED_PROXY_COUNT,
});
const searchIndexRefresh = await startSearchIndexRefresh({database, logger});
const scheduler = await startScheduler(config.DATABASE_URL, {
  database,
  logger,
  clock: systemClock,
  catalogSources: config,
});
const server = await startExpressServer(app, config.HOST, config.PORT);
logger.info({url: server.url}, 'server listening');

closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger}, async ({err, signal}) => {
  logger.info({err, signal}, 'server shutting down');
  await Promise.all([
    server.close(),
    scheduler.stop(),
    searchIndexRefresh.stop(),
  ]);
  await database.$client.end();
});
