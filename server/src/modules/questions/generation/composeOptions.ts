import {compact, range} from 'es-toolkit';
import {
  getOptionKey,
  OPTION_COUNT,
  type QuestionOption,
} from '../questionTemplates.js';
import type {ResolvedOption} from '../wording/formatQuestion.js';
import type {TitleFacts} from './loadTitleFacts.js';
import {createLabelRegistry, revealsAnswer} from './optionLabels.js';
import type {OptionLayout, QuestionDraft} from './questionDraft.js';
import {createSeededRandom, type SeededRandom} from './seededRandom.js';

/** The closest titles are shuffled, so that one title's questions differ in their distractors. */
const SHUFFLED_TITLE_COUNT = 6;

export interface DistractorSources {
  title: TitleFacts;
  /** Lazy, because ranking is costly and a question whose distractors still hold needs none. */
  getSimilarTitles: () => TitleFacts[];
  franchiseTitles: TitleFacts[];
  titlesById: ReadonlyMap<string, TitleFacts>;
}

function* iterateDistractors(
  draft: QuestionDraft,
  {title, getSimilarTitles, franchiseTitles}: DistractorSources,
  {shuffleItems}: SeededRandom,
): Generator<ResolvedOption> {
  yield* shuffleItems(draft.listDistractors(title));
  const similarTitles = getSimilarTitles();
  const closestTitles = similarTitles
    .slice(0, SHUFFLED_TITLE_COUNT)
    .filter(
      ({originalLanguage}) => originalLanguage === title.originalLanguage,
    );
  for (const source of new Set([
    ...shuffleItems(closestTitles),
    ...similarTitles,
    ...franchiseTitles,
  ])) {
    yield* shuffleItems(draft.listDistractors(source)).slice(0, 1);
  }
}

function revalidateDistractor(
  draft: QuestionDraft,
  {titlesById}: DistractorSources,
  stored: QuestionOption | undefined,
): ResolvedOption | undefined {
  const source = stored && titlesById.get(stored.titleId);
  if (!source) {
    return undefined;
  }
  const storedKey = getOptionKey(draft.template, stored);
  return draft
    .listDistractors(source)
    .find(
      ({option}) =>
        option.personId === stored.personId &&
        getOptionKey(draft.template, option) === storedKey,
    );
}

/**
 * Returns four distinct options, or null when the draft makes no fair question. Matches reference
 * options by index, so `storedLayout` keeps its `correctIndex` and every distractor that is still false.
 */
export function composeOptions(
  questionId: string,
  draft: QuestionDraft,
  sources: DistractorSources,
  storedLayout: OptionLayout | undefined,
): OptionLayout | null {
  const registerLabels = createLabelRegistry(draft);
  if (!registerLabels(draft.answer) || revealsAnswer(draft)) {
    return null;
  }
  const random = createSeededRandom(questionId);
  const layout = storedLayout ?? draft.initialLayout;
  const correctIndex = layout?.correctIndex ?? random.pickIndex(OPTION_COUNT);
  const slots = range(OPTION_COUNT).map(index => {
    if (index === correctIndex) {
      return draft.answer;
    }
    const distractor = revalidateDistractor(
      draft,
      sources,
      layout?.options[index],
    );
    return distractor && registerLabels(distractor) ? distractor : null;
  });

  const distractors = iterateDistractors(draft, sources, random);
  while (slots.includes(null)) {
    const next = distractors.next();
    if (next.done) {
      return null;
    }
    if (registerLabels(next.value)) {
      slots[slots.indexOf(null)] = next.value;
    }
  }
  return {correctIndex, options: compact(slots).map(({option}) => option)};
}
