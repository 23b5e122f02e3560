import {groupBy, round, sumBy, uniqBy} from 'es-toolkit';
import {GENDERS} from '../../src/db/schema/catalog.js';
import type {SampleTitle} from '../sample-catalog/sampleSchemas.js';
import {deriveId} from './deriveId.js';

/** A person's popularity is this share of their titles'. */
const POPULARITY_SHARE = 0.1;

/** The fields that TMDB repeats in every credit. */
export interface CreditedPerson {
  id: number;
  name: string;
  gender: number;
  popularity: number;
  profile_path: string | null;
}

export type PeopleByName = Map<string, CreditedPerson>;

export function collectPeople(titles: SampleTitle[]): PeopleByName {
  const references = titles.flatMap(title =>
    [...title.directors, ...title.crew, ...title.cast].map(person => ({
      ...person,
      title,
    })),
  );
  const referencesByName = groupBy(references, reference => reference.name);
  return new Map(
    uniqBy(references, reference => reference.name).map(({name, gender}) => {
      const credits = referencesByName[name] ?? [];
      const titlePopularity = sumBy(
        uniqBy(credits, credit => credit.title),
        credit => credit.title.popularity,
      );
      const person = {
        id: credits.find(credit => credit.id)?.id ?? deriveId(name),
        name,
        gender: GENDERS.indexOf(gender),
        popularity: round(titlePopularity * POPULARITY_SHARE, 2),
        profile_path: null,
      };
      return [name, person];
    }),
  );
}
