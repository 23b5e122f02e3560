import type {MatchSummary} from '@/services/quiz/quizTypes';

const GRADES = [
  {name: 'perfect', minFraction: 1},
  {name: 'great', minFraction: 0.7},
  {name: 'good', minFraction: 0.5},
  {name: 'fair', minFraction: 0.3},
] as const;

type Grade = (typeof GRADES)[number]['name'] | 'poor' | 'abandoned';

export function gradeMatch({
  status,
  correctCount,
  questionCount,
}: MatchSummary): Grade {
  if (status === 'abandoned') {
    return 'abandoned';
  }
  return (
    GRADES.find(({minFraction}) => correctCount / questionCount >= minFraction)
      ?.name ?? 'poor'
  );
}
