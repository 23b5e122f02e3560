import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Locale, PracticePack} from '@/services/api/generated/api';

const PACK_DIRECTORY = path.join(__dirname, '../../src/assets/practice-pack');

/** Stands in for `readBundledPack` in Jest. */
export async function readPackFile(locale: Locale): Promise<PracticePack> {
  return JSON.parse(
    await readFile(path.join(PACK_DIRECTORY, `${locale}.pack`), 'utf8'),
  );
}
