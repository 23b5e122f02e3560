import {LOCALES} from '../../../../i18n/locale.js';
import type {TitleFacts} from '../loadTitleFacts.js';
import {
  createOption,
  offerTitles,
  type QuestionDraft,
} from '../questionDraft.js';
import {isSameFranchise} from './titleRelations.js';

const SEQUENCE_NUMBER =
  /(?<!\d)\d{1,2}(?!\d)|\b[IVX]+\b|\b(Parte?|Chapter|Capítulo)\b/;

function isNumbered({name}: TitleFacts): boolean {
  return LOCALES.some(locale => SEQUENCE_NUMBER.test(name[locale]));
}

/** "Matrix Reloaded" evidently follows "Matrix". */
function extendsName(sequel: TitleFacts, title: TitleFacts): boolean {
  return LOCALES.some(locale =>
    sequel.name[locale].includes(title.name[locale]),
  );
}

export function draftFranchiseQuestions(title: TitleFacts): QuestionDraft[] {
  if (title.franchiseId === null || isNumbered(title)) {
    return [];
  }
  return [
    {
      template: 'franchiseOrder',
      answer: createOption(title),
      listDistractors: offerTitles(
        title,
        source =>
          isSameFranchise(title, source) &&
          source.year > title.year &&
          !isNumbered(source) &&
          !extendsName(source, title),
      ),
    },
  ];
}
