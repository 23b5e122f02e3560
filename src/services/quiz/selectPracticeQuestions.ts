import type {PracticeQuestion} from '@/services/api/generated/api';

const PRACTICE_QUESTION_COUNT = 10;
/** Shuffles seen questions across this many positions, so that a second pass does not repeat the first one's matches. */
const SEEN_SHUFFLE_RANGE = 100;

/**
 * Picks unseen questions at random, then those seen longest ago.
 * @param seenQuestionIds Least recently answered first.
 */
export function selectPracticeQuestions(
  questions: PracticeQuestion[],
  seenQuestionIds: string[],
): PracticeQuestion[] {
  const seenIndexById = new Map(
    seenQuestionIds.map((id, index) => [id, index]),
  );
  return questions
    .map(question => {
      const seenIndex = seenIndexById.get(question.id);
      return {
        question,
        sortKey:
          seenIndex === undefined
            ? Math.random() - 1
            : seenIndex + Math.random() * SEEN_SHUFFLE_RANGE,
      };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, PRACTICE_QUESTION_COUNT)
    .map(({question}) => question);
}
