import {range} from 'es-toolkit';
import {OPTION_COUNT} from '../../questionTemplates.js';
import type {TitleFacts} from '../loadTitleFacts.js';
import {
  createOption,
  type OptionLayout,
  type QuestionDraft,
} from '../questionDraft.js';
import {createSeededRandom} from '../seededRandom.js';
import {isLatinScript} from '../words.js';

const FIRST_RECENT_YEAR = 2000;
const RECENT_YEAR_STEP = 2;
const CLASSIC_YEAR_STEP = 3;
const MAX_YEAR_DISTANCE = CLASSIC_YEAR_STEP * (OPTION_COUNT - 1);

/** Evenly spaced ascending years, with the answer at any index and every distractor before `currentYear`. */
function createYearLayout(
  {id, year}: TitleFacts,
  currentYear: number,
): OptionLayout {
  const step = year >= FIRST_RECENT_YEAR ? RECENT_YEAR_STEP : CLASSIC_YEAR_STEP;
  const laterYearCount = Math.min(
    createSeededRandom(id).pickIndex(OPTION_COUNT),
    Math.floor((currentYear - 1 - year) / step),
  );
  const correctIndex = OPTION_COUNT - 1 - Math.max(0, laterYearCount);
  return {
    correctIndex,
    options: range(OPTION_COUNT).map(index => ({
      titleId: id,
      value: String(year + (index - correctIndex) * step),
    })),
  };
}

export function draftYearQuestions(
  title: TitleFacts,
  currentYear: number,
): QuestionDraft[] {
  // The prompt cannot display the year, so the lead actor distinguishes a remake.
  const lead = title.cast.find(({name}) => isLatinScript(name));
  if (!lead) {
    return [];
  }
  const otherYears = range(
    title.year - MAX_YEAR_DISTANCE,
    title.year + MAX_YEAR_DISTANCE + 1,
  ).filter(year => year !== title.year && year <= currentYear);
  return [
    {
      template: 'releaseYear',
      answer: {
        option: {
          titleId: title.id,
          personId: lead.personId,
          value: String(title.year),
        },
        title,
        personName: lead.name,
      },
      initialLayout: createYearLayout(title, currentYear),
      listDistractors: source =>
        source.id === title.id
          ? otherYears.map(year => createOption(title, String(year)))
          : [],
    },
  ];
}
