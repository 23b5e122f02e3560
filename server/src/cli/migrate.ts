import {migrateDatabase} from '../db/migrateDatabase.js';
import {runCommand} from './runCommand.js';

await runCommand(async ({database, logger}) => {
  await migrateDatabase(database);
  logger.info('database migrated');
});
