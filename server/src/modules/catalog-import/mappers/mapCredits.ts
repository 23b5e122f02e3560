import {uniqBy} from 'es-toolkit';
import {CREDIT_ROLES, GENDERS} from '../../../db/schema/catalog.js';
import type {TmdbCreditedPerson, TmdbCredits} from '../tmdb/titleSchemas.js';
import type {CreditRecord} from './titleRecord.js';

/** A long-running series credits thousands of guest actors. */
const MAX_CAST_CREDITS = 60;
const MAX_CREW_CREDITS_PER_ROLE = 12;

const ROLES_BY_JOB: Record<string, CreditRecord['role']> = {
  Director: 'director',
  'Series Director': 'director',
  Creator: 'creator',
  Screenplay: 'writer',
  Writer: 'writer',
  Story: 'writer',
  Producer: 'producer',
  'Original Music Composer': 'composer',
  Music: 'composer',
  'Director of Photography': 'cinematographer',
  Editor: 'editor',
};

export function mapCredits({cast, crew}: TmdbCredits): CreditRecord[] {
  return CREDIT_ROLES.flatMap(role =>
    role === 'cast'
      ? mapRoleCredits(role, cast, MAX_CAST_CREDITS)
      : mapRoleCredits(
          role,
          crew.filter(({job}) => ROLES_BY_JOB[job] === role),
          MAX_CREW_CREDITS_PER_ROLE,
        ),
  );
}

function mapRoleCredits(
  role: CreditRecord['role'],
  members: (TmdbCreditedPerson & {character?: string | null})[],
  limit: number,
): CreditRecord[] {
  return uniqBy(members, member => member.id)
    .slice(0, limit)
    .map((member, billingOrder) => ({
      role,
      character: member.character ?? null,
      billingOrder,
      person: {
        id: member.id,
        name: member.name,
        // GENDERS is in the order of TMDB's gender codes.
        gender: GENDERS[member.gender ?? 0] ?? 'unknown',
        profilePath: member.profile_path,
        popularity: member.popularity,
      },
    }));
}
