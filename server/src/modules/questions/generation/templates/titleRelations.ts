import type {Credit, TitleFacts} from '../loadTitleFacts.js';

const MAIN_CHARACTER_COUNT = 3;

/** Compares names, because a player cannot tell two people with one name apart. */
export function hasCredit(title: TitleFacts, person: Credit): boolean {
  return title.credits.some(({name}) => name === person.name);
}

export function sharesDirector(title: TitleFacts, other: TitleFacts): boolean {
  return title.credits.some(
    credit => credit.role === 'director' && hasCredit(other, credit),
  );
}

export function isSameFranchise(title: TitleFacts, other: TitleFacts): boolean {
  return title.franchiseId !== null && title.franchiseId === other.franchiseId;
}

/** Detects sequels, remakes, reboots and crossovers, which can share a plot or a line. */
export function isRelatedTitle(title: TitleFacts, other: TitleFacts): boolean {
  return (
    isSameFranchise(title, other) ||
    title.nameKeywords.some(keyword => other.nameKeywords.includes(keyword)) ||
    title.sourceMaterials.some(({name}) =>
      other.sourceMaterials.some(material => material.name.en === name.en),
    ) ||
    title.cast
      .slice(0, MAIN_CHARACTER_COUNT)
      .some(
        ({character: {name}}) =>
          name && other.cast.some(({character}) => character.name === name),
      )
  );
}
