import type {QuestionRow} from '../../../db/schema/questions.js';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {QuestionTemplate} from '../questionTemplates.js';
import type {ResolvedOption} from '../wording/formatQuestion.js';
import type {Credit, TitleFacts} from './loadTitleFacts.js';

export type OptionLayout = Pick<QuestionRow, 'options' | 'correctIndex'>;

/** A question before its distractors are chosen. */
export interface QuestionDraft {
  template: QuestionTemplate;
  /** Distinguishes the questions that one template makes about one title. */
  subjectId?: string | number;
  clue?: LocalizedText;
  answer: ResolvedOption;
  /** Raises the difficulty by one. */
  isMinorFact?: boolean;
  /** Replaces the pseudorandom layout of a new question. */
  initialLayout?: OptionLayout;
  /** Lists the certainly false options that `source` offers. It also validates stored distractors. */
  listDistractors(source: TitleFacts): ResolvedOption[];
}

export function createOption(
  title: TitleFacts,
  value?: string,
): ResolvedOption {
  return {
    option: {titleId: title.id, ...(value && {value})},
    title,
    personName: null,
  };
}

export function createCreditOption(
  title: TitleFacts,
  {personId, name, character}: Credit,
): ResolvedOption {
  return {
    option: {
      titleId: title.id,
      personId,
      ...(character.name && {value: character.name}),
      ...((character.isVoiceRole || title.isAnimation) && {isVoiceRole: true}),
    },
    title,
    personName: name,
  };
}

/** Returns a `listDistractors` that offers each title of the same type for which `isFalseOption` holds. */
export function offerTitles(
  title: TitleFacts,
  isFalseOption: (source: TitleFacts) => boolean,
): QuestionDraft['listDistractors'] {
  return source =>
    source.id !== title.id &&
    source.type === title.type &&
    isFalseOption(source)
      ? [createOption(source)]
      : [];
}
