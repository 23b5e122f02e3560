import {compact, mapValues, uniq} from 'es-toolkit';
import {LOCALES, type LocalizedText} from '../../../../i18n/locale.js';
import type {TitleFacts} from '../loadTitleFacts.js';
import {
  createCreditOption,
  createOption,
  offerTitles,
  type QuestionDraft,
} from '../questionDraft.js';
import {listKeywords} from '../words.js';
import {isRelatedTitle} from './titleRelations.js';

/** Whole sentences of 70 to 240 characters. The lookbehind skips abbreviations such as "Dr.". */
const OPENING_SENTENCES = /^.{70,240}(?<!\P{L}\p{Lu}\p{L}{0,3})[.!?…](?=\s|$)/u;
const PARENTHETICAL = /\s*\([^)]*\)/g;
/** Words with the same prefix of this length count as one: "vampiro" and "vampiros". */
const STEM_LENGTH = 5;

function extractExcerpt(synopsis: string): string {
  return (
    OPENING_SENTENCES.exec(
      synopsis.replace(PARENTHETICAL, '').replace(/\s+/g, ' '),
    )?.[0] ?? ''
  );
}

function mentionsName(excerpt: string, {nameKeywords}: TitleFacts): boolean {
  const stems = nameKeywords.map(keyword => keyword.slice(0, STEM_LENGTH));
  return listKeywords(excerpt).some(keyword =>
    stems.includes(keyword.slice(0, STEM_LENGTH)),
  );
}

function createSynopsisClue(title: TitleFacts): LocalizedText | null {
  if (!title.synopsis) {
    return null;
  }
  const clue = mapValues(title.synopsis, extractExcerpt);
  // Equal excerpts mean that a locale fell back to another language.
  const excerpts = uniq(compact(Object.values(clue)));
  return excerpts.length === LOCALES.length &&
    !excerpts.some(excerpt => mentionsName(excerpt, title))
    ? clue
    : null;
}

export function draftStoryQuestions(title: TitleFacts): QuestionDraft[] {
  const [lead] = title.cast;
  const shared = {
    answer: lead ? createCreditOption(title, lead) : createOption(title),
    listDistractors: offerTitles(
      title,
      source => !isRelatedTitle(title, source),
    ),
  };
  const drafts = title.famousLines.map(
    ({lineNumber, ...clue}): QuestionDraft => ({
      ...shared,
      template: 'quoteTitle',
      subjectId: lineNumber,
      clue,
    }),
  );
  const clue = createSynopsisClue(title);
  return clue
    ? [...drafts, {...shared, template: 'synopsisTitle', clue}]
    : drafts;
}
