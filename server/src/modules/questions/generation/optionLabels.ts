import {uniq} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {LOCALES, type Locale} from '../../../i18n/locale.js';
import {normalizeName} from '../../search/normalizeName.js';
import {QUESTION_TEMPLATES} from '../questionTemplates.js';
import {formatPrompt, type ResolvedOption} from '../wording/formatQuestion.js';
import type {QuestionDraft} from './questionDraft.js';
import {isLatinScript} from './words.js';

/** Holds the labels of a few adjacent batches, whose questions keep offering the same ones. */
const LABEL_CACHE_SIZE = 5000;

const normalizedLabels = new LRUCache<string, string>({
  max: LABEL_CACHE_SIZE,
  memoMethod: normalizeName,
});

function getLabel(
  {template}: QuestionDraft,
  {option, title, personName}: ResolvedOption,
  locale: Locale,
): string {
  const labels = {
    title: title.name[locale],
    person: personName,
    value: option.value,
  };
  return labels[QUESTION_TEMPLATES[template].optionField] ?? '';
}

export function revealsAnswer(draft: QuestionDraft): boolean {
  const {template, clue = null, answer} = draft;
  return LOCALES.some(locale =>
    normalizeName(
      `${formatPrompt({template, clue}, answer, locale)} ${clue?.[locale] ?? ''}`,
    ).includes(normalizedLabels.memo(getLabel(draft, answer, locale))),
  );
}

/** Returns a function that accepts an option only when its labels are readable and not yet in use. */
export function createLabelRegistry(
  draft: QuestionDraft,
): (option: ResolvedOption) => boolean {
  const usedLabels: string[] = [];
  return option => {
    const labels = uniq(
      LOCALES.map(locale => getLabel(draft, option, locale)),
    ).map(label => normalizedLabels.memo(label));
    const isAccepted = labels.every(
      label => isLatinScript(label) && !usedLabels.includes(label),
    );
    if (isAccepted) {
      usedLabels.push(...labels);
    }
    return isAccepted;
  };
}
