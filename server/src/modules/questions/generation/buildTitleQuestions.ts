import {compact} from 'es-toolkit';
import {composeOptions, type DistractorSources} from './composeOptions.js';
import {getDecade} from './findSimilarTitles.js';
import type {TitleFacts} from './loadTitleFacts.js';
import type {QuestionDraft} from './questionDraft.js';
import type {GeneratedQuestion} from './questionStore.js';
import {draftAuthorQuestions} from './templates/draftAuthorQuestions.js';
import {draftAwardQuestions} from './templates/draftAwardQuestions.js';
import {draftCastQuestions} from './templates/draftCastQuestions.js';
import {draftCrewQuestions} from './templates/draftCrewQuestions.js';
import {draftFranchiseQuestions} from './templates/draftFranchiseQuestions.js';
import {draftStoryQuestions} from './templates/draftStoryQuestions.js';
import {draftYearQuestions} from './templates/draftYearQuestions.js';
import {isLatinScript} from './words.js';

const MAX_DIFFICULTY = 3;
/** Each threshold that a title's weighted vote count is below adds 1 to the difficulty. */
const DIFFICULTY_THRESHOLDS = [10_000, 2500];
/** Rounding keeps a few new votes from rewriting a title's rows. */
const VOTE_COUNT_SIGNIFICANT_DIGITS = 2;

function calculateDifficulty(
  title: TitleFacts,
  {isMinorFact}: QuestionDraft,
): number {
  const titleDifficulty =
    1 +
    DIFFICULTY_THRESHOLDS.filter(
      threshold => title.weightedVoteCount < threshold,
    ).length;
  return Math.min(MAX_DIFFICULTY, titleDifficulty + (isMinorFact ? 1 : 0));
}

function draftQuestions(
  title: TitleFacts,
  currentYear: number,
): QuestionDraft[] {
  return [
    ...draftYearQuestions(title, currentYear),
    ...draftCrewQuestions(title),
    ...draftCastQuestions(title),
    ...draftStoryQuestions(title),
    ...draftAuthorQuestions(title),
    ...draftAwardQuestions(title),
    ...draftFranchiseQuestions(title),
  ].filter(
    ({answer}) => title.hasLatinName && isLatinScript(answer.personName ?? ''),
  );
}

export function buildTitleQuestions(
  sources: DistractorSources,
  storedById: ReadonlyMap<string, GeneratedQuestion>,
  currentYear: number,
): GeneratedQuestion[] {
  const {title} = sources;
  return draftQuestions(title, currentYear).flatMap(draft => {
    const id = compact([draft.template, title.id, draft.subjectId]).join(':');
    const layout = composeOptions(id, draft, sources, storedById.get(id));
    if (!layout) {
      return [];
    }
    return {
      id,
      options: layout.options,
      correctIndex: layout.correctIndex,
      template: draft.template,
      kind: draft.template === 'quoteTitle' ? 'quote' : 'fact',
      titleId: title.id,
      clue: draft.clue ?? null,
      difficulty: calculateDifficulty(title, draft),
      genreIds: title.genreIds,
      decade: getDecade(title),
      weightedVoteCount: Number(
        title.weightedVoteCount.toPrecision(VOTE_COUNT_SIGNIFICANT_DIGITS),
      ),
      isObsolete: false,
    };
  });
}
