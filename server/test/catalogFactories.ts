import {and, eq} from 'drizzle-orm';
import {capitalize} from 'es-toolkit';
import type {Database} from '../src/db/database.js';
import {
  credits,
  offers,
  people,
  streamingServices,
  titleDetails,
  titles,
} from '../src/db/schema/catalog.js';
import type {LocalizedText} from '../src/i18n/locale.js';
import {getNextId} from './idSequence.js';

type TitleOverrides = Omit<Partial<typeof titles.$inferInsert>, 'name'> & {
  name?: string | LocalizedText;
  details?: Partial<typeof titleDetails.$inferInsert>;
};

export function localizeText(text: string): LocalizedText {
  return {pt: text, en: text, es: text};
}

/** Inserts a title with its details row and returns its id. */
export async function insertTitle(
  database: Database,
  overrides: TitleOverrides = {},
): Promise<string> {
  const {
    id = `${overrides.type ?? 'movie'}:${getNextId()}`,
    name = `Title ${getNextId()}`,
    details,
    ...columns
  } = overrides;
  const localizedName = typeof name === 'string' ? localizeText(name) : name;
  await database.insert(titles).values({
    id,
    type: id.startsWith('movie:') ? 'movie' : 'series',
    name: localizedName,
    originalName: localizedName.en,
    originalLanguage: 'en',
    year: 1999,
    fetchedAt: new Date('2027-01-01'),
    ...columns,
  });
  await database.insert(titleDetails).values({...details, titleId: id});
  return id;
}

/** Inserts a person and returns their id. */
export async function insertPerson(
  database: Database,
  overrides: Partial<typeof people.$inferInsert> = {},
): Promise<number> {
  const id = overrides.id ?? getNextId();
  await database
    .insert(people)
    .values({name: `Person ${id}`, ...overrides, id});
  return id;
}

export async function insertCredit(
  database: Database,
  credit: typeof credits.$inferInsert,
): Promise<void> {
  await database.insert(credits).values(credit);
}

/** Replaces a title's offers of one type. The id `netflix` creates the service "Netflix". */
export async function setOffers(
  database: Database,
  titleId: string,
  streamingServiceIds: string[],
  type: typeof offers.$inferInsert.type = 'subscription',
): Promise<void> {
  await database
    .delete(offers)
    .where(and(eq(offers.titleId, titleId), eq(offers.type, type)));
  for (const id of streamingServiceIds) {
    await database
      .insert(streamingServices)
      .values({id, name: capitalize(id)})
      .onConflictDoNothing();
    await database
      .insert(offers)
      .values({titleId, type, streamingServiceId: id});
  }
}
