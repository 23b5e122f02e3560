import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {parse} from 'yaml';
import {z} from 'zod';

import {
  sampleAwardsSchema,
  type SampleFranchise,
  sampleFranchiseSchema,
  type SamplePerson,
  samplePersonSchema,
  type SampleTitle,
  sampleTitleSchema,
} from './sampleSchemas.js';

export interface SampleCatalog {
  titles: SampleTitle[];
  franchises: SampleFranchise[];
  people: SamplePerson[];
  awards: z.infer<typeof sampleAwardsSchema>;
}

const DATA_DIRECTORY = path.join(import.meta.dirname, 'data');
const TITLE_FILE_PATTERN = /^(movies|series)[/\\].+\.yaml$/;

/** Reads and validates the YAML files in `data/`. */
export async function loadSampleCatalog(): Promise<SampleCatalog> {
  const [titles, franchises, people, awards] = await Promise.all([
    readTitles(),
    readDataFile('franchises.yaml', z.array(sampleFranchiseSchema)),
    readDataFile('people.yaml', z.array(samplePersonSchema)),
    readDataFile('awards.yaml', sampleAwardsSchema),
  ]);
  return {titles, franchises, people, awards};
}

async function readTitles(): Promise<SampleTitle[]> {
  const relativePaths = await readdir(DATA_DIRECTORY, {recursive: true});
  const titleLists = await Promise.all(
    relativePaths
      .filter(relativePath => TITLE_FILE_PATTERN.test(relativePath))
      .sort()
      .map(relativePath =>
        readDataFile(relativePath, z.array(sampleTitleSchema)),
      ),
  );
  return titleLists.flat();
}

async function readDataFile<Output>(
  relativePath: string,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const text = await readFile(path.join(DATA_DIRECTORY, relativePath), 'utf8');
  try {
    return schema.parse(parse(text));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid sample data in ${relativePath}:\n${reason}`, {
      cause: error,
    });
  }
}
