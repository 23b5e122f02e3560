import type {QuestionRow} from '../../../db/schema/questions.js';
import type {TitleRow} from '../../../db/schema/catalog.js';
import type {Locale} from '../../../i18n/locale.js';
import {
  getOptionKey,
  QUESTION_TEMPLATES,
  type QuestionOption,
  type QuestionTemplate,
} from '../questionTemplates.js';
import {englishWording} from './en.js';
import {spanishWording} from './es.js';
import {portugueseWording} from './pt.js';
import type {FactText, Wording} from './wording.js';

const WORDINGS: Record<Locale, Wording> = {
  pt: portugueseWording,
  en: englishWording,
  es: spanishWording,
};

/** An option with the catalog rows that its ids reference. */
export interface ResolvedOption {
  option: QuestionOption;
  title: Pick<TitleRow, 'name' | 'year' | 'type' | 'isDrama'>;
  personName: string | null;
}

export interface QuestionText {
  prompt: string;
  /** States the correct answer. */
  explanation: string;
  options: {
    key: string;
    text: string;
    /** Shown after choosing this option: what it really is, then the correct answer. */
    explanation: string;
  }[];
}

type QuestionSubject = Pick<QuestionRow, 'template' | 'clue'>;

function toFactText(
  {clue}: QuestionSubject,
  {option, title, personName}: ResolvedOption,
  locale: Locale,
): FactText {
  const titleName = title.name[locale];
  return {
    titleKind: title.isDrama ? 'drama' : title.type,
    titleName,
    title: title.year === null ? titleName : `${titleName} (${title.year})`,
    year: String(title.year ?? ''),
    person: personName ?? '',
    value: option.value ?? '',
    clue: clue?.[locale] ?? '',
    isVoiceRole: option.isVoiceRole ?? false,
  };
}

function formatOption(template: QuestionTemplate, fact: FactText): string {
  // The years would reveal the release order.
  return template === 'franchiseOrder'
    ? fact.titleName
    : fact[QUESTION_TEMPLATES[template].optionField];
}

export function formatPrompt(
  question: QuestionSubject,
  answer: ResolvedOption,
  locale: Locale,
): string {
  return WORDINGS[locale].templates[question.template].formatPrompt(
    toFactText(question, answer, locale),
  );
}

export function formatQuestion(
  question: QuestionSubject & Pick<QuestionRow, 'correctIndex'>,
  options: ResolvedOption[],
  locale: Locale,
): QuestionText {
  const {template, correctIndex} = question;
  const answer = options[correctIndex];
  if (!answer) {
    throw new Error(
      `correctIndex must be below ${options.length}, received ${correctIndex}`,
    );
  }
  const {templates, formatRole, formatCorrection} = WORDINGS[locale];
  const {formatExplanation} = templates[template];
  const answerFact = toFactText(question, answer, locale);
  const explanation = formatExplanation(answerFact);

  const explainDistractor = (
    {titleId, personId, value}: QuestionOption,
    fact: FactText,
  ): string => {
    if (titleId === answer.option.titleId) {
      return personId
        ? `${formatRole(fact)}; ${formatRole(answerFact)}.`
        : explanation;
    }
    return personId || value
      ? `${formatExplanation(fact)} ${formatCorrection(formatOption(template, answerFact))}`
      : explanation;
  };

  return {
    prompt: formatPrompt(question, answer, locale),
    explanation,
    options: options.map(resolved => {
      const fact = toFactText(question, resolved, locale);
      return {
        key: getOptionKey(template, resolved.option),
        text: formatOption(template, fact),
        explanation:
          resolved === answer
            ? explanation
            : explainDistractor(resolved.option, fact),
      };
    }),
  };
}
