import {once} from 'es-toolkit';
import {createWordSet, isLatinScript, listWords} from './words.js';

const MAX_NAME_LENGTH = 32;
const ANNOTATION = /\([^)]*\)?|\[[^\]]*\]/g;
const NICKNAME = /\s["“'‘][^"”]+["”'’](?=\s)/g;
const ALIAS_SEPARATOR = /[/|;,]|\s[-–]\s|\sa\.?k\.?a\.?\s/i;
const SELF_ROLE =
  /\b((him|her|them)?sel(f|ves)|archive footage)\b|\bel[ea] mesm[oa]/i;
/** Numbered extras, possessives and phrases: "Cop #2", "Ana's Boss", "The Stranger". */
const DESCRIPTION =
  /[\d#"“&:]|['’]s\b|s['’]\s|^['‘]|^an?\s|\b(the|of|in|at|with|and)\b/i;
const ABBREVIATED_RANK =
  /\b((capt|cpt|lt|sgt|cm?dr|cpl|pvt)\.?|(col|maj|gen|det)\.)\s/gi;
/** Removed only before a full name: "Agent Smith" stays. */
const RANK_PREFIX =
  /^((captain|lieutenant|sergeant|staff|colonel|major|general|commander|admiral|corporal|private|detective|inspector|officer|sheriff|deputy|chief|special|fbi|cia|agent|president|senator|judge|doctor|coach|mr|mrs|ms|miss)\.?\s)+(?=\S+\s\S)/i;

/** TMDB does not translate roles, so a description would appear in English in every locale. */
const DESCRIPTIVE_WORDS = createWordSet(`
  young younger old older adult teen teenage child little baby man woman boy girl guy kid
  mother father mom mum dad wife husband son daughter brother sister uncle aunt
  grandma grandpa grandmother grandfather friend girlfriend boyfriend neighbor
  narrator host voice voices additional various unknown stranger killer driver
  doctor nurse teacher priest police policeman cop officer detective sheriff guard soldier
  captain lieutenant sergeant colonel commander inspector chief president mayor judge
  principal coach boss leader manager owner reporter waiter waitress bartender pilot
`);

const HONORIFICS = createWordSet(
  'the mr mrs ms miss dr sir lord lady don dona seu king queen prince princess agent',
);

export interface Character {
  /** Null when the credit has no proper name. */
  name: string | null;
  isVoiceRole: boolean;
  isSelf: boolean;
  /** The identifying words of each name in the credit. Lazy, because only the first roles are compared. */
  getAliases: () => string[][];
}

function isProperName(name: string): boolean {
  return (
    name.length > 1 &&
    name.length <= MAX_NAME_LENGTH &&
    isLatinScript(name) &&
    !DESCRIPTION.test(name) &&
    !name
      .toLowerCase()
      .split(' ')
      .some(word => DESCRIPTIVE_WORDS.has(word))
  );
}

/** Parses a TMDB character, such as "Woody (voice)" or "Bruce Wayne / Batman". */
export function parseCharacter(credit: string): Character {
  const names = credit
    .replace(ANNOTATION, '')
    .replace(ABBREVIATED_RANK, '')
    .split(ALIAS_SEPARATOR)
    .map(name => name.replace(/\s+/g, ' ').trim().replace(RANK_PREFIX, ''));
  const firstName = names[0]?.replace(NICKNAME, '') ?? '';
  const isSelf = SELF_ROLE.test(credit);
  return {
    name: !isSelf && isProperName(firstName) ? firstName : null,
    isVoiceRole: /\((voice|voz)/i.test(credit),
    isSelf,
    getAliases: once(() =>
      names.map(name =>
        listWords(name).filter(
          word => !HONORIFICS.has(word) && !DESCRIPTIVE_WORDS.has(word),
        ),
      ),
    ),
  };
}

function isSameAlias(first: string[], second: string[]): boolean {
  const sharedWords = first.filter(word => second.includes(word));
  const sharesOnlySurname =
    sharedWords.length === 1 &&
    [first, second].every(
      words => words.length > 1 && words.at(-1) === sharedWords[0],
    );
  return sharedWords.length > 0 && !sharesOnlySurname;
}

/** Errs towards true: "Murph" matches "Young Murph", but "Vito Corleone" does not match "Michael Corleone". */
export function isSameCharacter(first: Character, second: Character): boolean {
  return first
    .getAliases()
    .some(alias =>
      second.getAliases().some(otherAlias => isSameAlias(alias, otherAlias)),
    );
}
