import type {PersonRow} from '../../../db/schema/catalog.js';
import type {TmdbPerson} from '../tmdb/resourceSchemas.js';
import {collectTranslations, resolveOptionalText} from './resolveText.js';

export type PersonDetails = Pick<
  PersonRow,
  'biography' | 'birthday' | 'deathday' | 'birthplace'
>;

/** A person whom TMDB deleted is null, and has no details. */
export function mapPersonDetails(person: TmdbPerson | null): PersonDetails {
  return {
    biography:
      person &&
      resolveOptionalText(
        collectTranslations(person.translations, 'biography'),
        person.biography,
      ),
    birthday: person?.birthday ?? null,
    deathday: person?.deathday ?? null,
    birthplace: person?.place_of_birth ?? null,
  };
}
