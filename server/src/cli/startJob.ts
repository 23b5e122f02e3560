import {runJob} from '../jobs/runJob.js';
import {runCommand} from './runCommand.js';

await runCommand(context => runJob(context, process.argv[2] ?? ''));
