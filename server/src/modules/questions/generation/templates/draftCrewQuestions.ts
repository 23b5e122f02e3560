import type {TitleFacts} from '../loadTitleFacts.js';
import {
  createCreditOption,
  offerTitles,
  type QuestionDraft,
} from '../questionDraft.js';
import {hasCredit} from './titleRelations.js';

const MIN_COMPOSER_VOTE_COUNT = 8000;

function draftRoleQuestions(
  title: TitleFacts,
  role: 'director' | 'creator' | 'composer',
): QuestionDraft[] {
  const credit = title.credits.find(credit => credit.role === role);
  if (!credit) {
    return [];
  }
  const subject = {
    subjectId: credit.personId,
    answer: createCreditOption(title, credit),
  };
  const personQuestion: QuestionDraft = {
    ...subject,
    template: role,
    isMinorFact: role !== 'director',
    listDistractors: source =>
      source.credits
        .filter(other => other.role === role && !hasCredit(title, other))
        .map(other => createCreditOption(source, other)),
  };
  const titleQuestion: QuestionDraft = {
    ...subject,
    template: 'directorTitle',
    listDistractors: offerTitles(
      title,
      source =>
        source.credits.some(other => other.role === role) &&
        !hasCredit(source, credit),
    ),
  };
  return role === 'director'
    ? [personQuestion, titleQuestion]
    : [personQuestion];
}

export function draftCrewQuestions(title: TitleFacts): QuestionDraft[] {
  if (title.type === 'series') {
    return draftRoleQuestions(title, 'creator');
  }
  return [
    ...draftRoleQuestions(title, 'director'),
    ...(title.weightedVoteCount >= MIN_COMPOSER_VOTE_COUNT
      ? draftRoleQuestions(title, 'composer')
      : []),
  ];
}
