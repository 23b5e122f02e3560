import {mkdir, writeFile} from 'node:fs/promises';
import {invariant} from 'es-toolkit';
import {LOCALES} from '../i18n/locale.js';
import {buildPracticePack} from '../modules/matches/getPracticePack.js';
import {runCommand} from './runCommand.js';

const OUTPUT_DIRECTORY = new URL(
  '../../../src/assets/practice-pack/',
  import.meta.url,
);

/** Published versions start at 1, so any server's pack replaces the bundled one. */
const BUNDLED_VERSION = 0;

await runCommand(async ({database, logger}) => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const locale of LOCALES) {
    const pack = await buildPracticePack(database, locale);
    invariant(
      pack.questions.length > 0,
      'DATABASE_URL has no practice pack: run the generate-questions job first',
    );
    const questions = pack.questions.map(question => ({
      ...question,
      imagePath: null,
      posterPath: null,
    }));
    await writeFile(
      new URL(`${locale}.pack`, OUTPUT_DIRECTORY),
      `${JSON.stringify({...pack, version: BUNDLED_VERSION, questions})}\n`,
    );
    logger.info(
      {locale, questionCount: questions.length},
      'practice pack exported',
    );
  }
});
