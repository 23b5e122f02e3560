import {minBy, sumBy} from 'es-toolkit';
import {TITLE_ANSWER_TEMPLATES} from '../questionTemplates.js';
import type {Candidate} from './sampleCandidates.js';

// Each penalty outweighs any realistic sum of the ones below it.
const ANSWERED_PENALTY = 1_000_000;
const REPEATED_PERSON_PENALTY = 10_000;
const REPEATED_TITLE_PENALTY = 100;
const REPEATED_TEMPLATE_PENALTY = 1;

/** Returns the features that make two questions alike. Two about one person can answer each other. */
function listFeatures({
  id,
  template,
  titleId,
  options,
  correctIndex,
}: Candidate): {key: string; penalty: number}[] {
  return [
    {
      key: String(options[correctIndex]?.personId ?? id),
      penalty: REPEATED_PERSON_PENALTY,
    },
    {key: titleId, penalty: REPEATED_TITLE_PENALTY},
    {key: template, penalty: REPEATED_TEMPLATE_PENALTY},
  ];
}

function displaysYear(question: Candidate, titleId: string): boolean {
  return TITLE_ANSWER_TEMPLATES.includes(question.template)
    ? question.options.some(option => option.titleId === titleId)
    : question.titleId === titleId;
}

/** A `releaseYear` question goes before any question that displays that year. */
function findInsertionIndex(
  selected: Candidate[],
  {template, titleId}: Candidate,
): number {
  const index =
    template === 'releaseYear'
      ? selected.findIndex(question => displaysYear(question, titleId))
      : -1;
  return index === -1 ? selected.length : index;
}

/** Greedily picks up to `count` distinct questions, each the least like those already picked. */
export function mixQuestions(
  candidates: Candidate[],
  count: number,
): Candidate[] {
  let remaining = candidates.map(candidate => ({
    candidate,
    features: listFeatures(candidate),
  }));
  const penaltiesByKey = new Map<string, number>();
  const selected: Candidate[] = [];

  while (selected.length < count) {
    const best = minBy(
      remaining,
      ({candidate, features}) =>
        (candidate.isAnswered ? ANSWERED_PENALTY : 0) +
        sumBy(features, ({key}) => penaltiesByKey.get(key) ?? 0),
    );
    if (!best) {
      break;
    }
    remaining = remaining.filter(entry => entry !== best);
    for (const {key, penalty} of best.features) {
      penaltiesByKey.set(key, (penaltiesByKey.get(key) ?? 0) + penalty);
    }
    selected.splice(
      findInsertionIndex(selected, best.candidate),
      0,
      best.candidate,
    );
  }
  return selected;
}
