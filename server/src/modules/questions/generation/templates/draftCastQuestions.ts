import type {Credit, TitleFacts} from '../loadTitleFacts.js';
import {isSameCharacter} from '../parseCharacter.js';
import {
  createCreditOption,
  offerTitles,
  type QuestionDraft,
} from '../questionDraft.js';
import {isLatinScript, listKeywords} from '../words.js';
import {hasCredit, isRelatedTitle, sharesDirector} from './titleRelations.js';

const LEAD_ROLE_COUNT = 2;
const ROLE_COUNT = 4;
const POPULAR_TITLE_ROLE_COUNT = 6;
const POPULAR_TITLE_VOTE_COUNT = 5000;
const OWN_DISTRACTOR_ROLE_COUNT = 8;
const OTHER_DISTRACTOR_ROLE_COUNT = 3;

/** An actor who shares a name with the character gives the pair away. */
function isAskableRole({name, character}: Credit): boolean {
  const actorKeywords = listKeywords(name);
  return (
    character.name !== null &&
    !listKeywords(character.name).some(keyword =>
      actorKeywords.includes(keyword),
    )
  );
}

function isPlausibleRole(credit: Credit, other: Credit): boolean {
  const acceptsAnyGender =
    credit.gender === 'unknown' || credit.gender === 'nonBinary';
  return (
    (acceptsAnyGender || other.gender === credit.gender) &&
    other.character.name !== null &&
    isLatinScript(other.name) &&
    other.name !== credit.name &&
    !isSameCharacter(credit.character, other.character)
  );
}

function draftRoleQuestions(
  title: TitleFacts,
  credit: Credit,
): QuestionDraft[] {
  const listRoles = (source: TitleFacts): Credit[] =>
    source.id === title.id
      ? source.cast.slice(0, OWN_DISTRACTOR_ROLE_COUNT)
      : source.cast
          .slice(0, OTHER_DISTRACTOR_ROLE_COUNT)
          .filter(other => !hasCredit(title, other));
  return (['characterActor', 'actorCharacter'] as const).map(template => ({
    template,
    subjectId: credit.personId,
    answer: createCreditOption(title, credit),
    isMinorFact: title.cast.indexOf(credit) >= LEAD_ROLE_COUNT,
    listDistractors: source =>
      listRoles(source)
        .filter(other => isPlausibleRole(credit, other))
        .map(other => createCreditOption(source, other)),
  }));
}

function draftFilmographyQuestion(
  title: TitleFacts,
  credit: Credit,
): QuestionDraft {
  return {
    template: 'actorTitle',
    subjectId: credit.personId,
    answer: createCreditOption(title, credit),
    // A sequel or the director's other work can have a cameo that the stored cast omits.
    listDistractors: offerTitles(
      title,
      source =>
        source.cast.length > 0 &&
        !hasCredit(source, credit) &&
        !isRelatedTitle(title, source) &&
        !sharesDirector(title, source),
    ),
  };
}

export function draftCastQuestions(title: TitleFacts): QuestionDraft[] {
  const roleCount =
    title.weightedVoteCount >= POPULAR_TITLE_VOTE_COUNT
      ? POPULAR_TITLE_ROLE_COUNT
      : ROLE_COUNT;
  return [
    ...title.cast
      .slice(0, roleCount)
      .filter(isAskableRole)
      .flatMap(credit => draftRoleQuestions(title, credit)),
    ...title.cast
      .slice(0, LEAD_ROLE_COUNT)
      .filter(({character}) => !character.isSelf)
      .map(credit => draftFilmographyQuestion(title, credit)),
  ];
}
