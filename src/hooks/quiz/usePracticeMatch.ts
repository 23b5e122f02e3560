import {useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import type {Level} from '@/services/api/generated/api';
import {endPracticeMatch} from '@/services/quiz/endPracticeMatch';
import {openPracticeMatch} from '@/services/quiz/openPracticeMatch';
import type {MatchSession, PracticeMatch} from '@/services/quiz/quizTypes';
import {reviewPracticeAnswers} from '@/services/quiz/reviewPracticeAnswers';
import {
  recordPracticeAnswer,
  selectActivePracticeMatch,
  selectPracticeMatch,
} from '@/store/practiceSlice';
import {useLocalProgress} from '../progress/useLocalProgress';
import {useAppDispatch, useAppSelector} from '../store/useStore';
import {usePlayHub} from './usePlayHub';
import {LIVE_QUERY_OPTIONS, type MatchState} from './useServerMatch';

export function useActivePracticeMatch(): PracticeMatch | null {
  return useAppSelector(selectActivePracticeMatch);
}

/** Plays the unfinished on-device match, or a new one. It needs no network. */
export function usePracticeMatch(): MatchState {
  const dispatch = useAppDispatch();
  const progress = useLocalProgress(usePlayHub().data?.progress);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['practiceMatch', useId()],
    queryFn: () => dispatch(openPracticeMatch()),
    ...LIVE_QUERY_OPTIONS,
  });
  const currentMatch = useAppSelector(state =>
    selectPracticeMatch(state, data?.match.id),
  );
  const [advancedIndex, setAdvancedIndex] = useState<number | null>(null);
  const questionIndex = advancedIndex ?? data?.match.optionIndexes.length ?? 0;

  function createSession(
    match: PracticeMatch,
    packLevels: Level[],
  ): MatchSession | undefined {
    const question = match.questions[questionIndex];
    const questionCount = match.questions.length;
    const answers = reviewPracticeAnswers(match);
    const outcome = answers[questionIndex] ?? null;
    return (
      question && {
        id: match.id,
        mode: 'practice',
        isRanked: false,
        questionCount,
        answerResults: answers.map(answer => answer.isCorrect),
        score: 0,
        rankingStrip: null,
        question: {
          ...question,
          index: questionIndex,
          remainingMs: null,
          isRepeat: false,
        },
        timer: null,
        answer: outcome,
        outcome,
        failedRequest: null,
        isAdvancing: false,
        submitAnswer: optionIndex => {
          dispatch(recordPracticeAnswer({questionIndex, optionIndex}));
          if (questionIndex === questionCount - 1) {
            dispatch(endPracticeMatch(progress, packLevels));
          }
        },
        advanceMatch: () => setAdvancedIndex(answers.length),
        quitMatch: async () => {
          dispatch(endPracticeMatch(progress, packLevels));
          setAdvancedIndex(questionCount);
          return true;
        },
      }
    );
  }

  const session =
    currentMatch && data ? createSession(currentMatch, data.levels) : undefined;
  return {
    sessionQuery: {data: session, error, isFetching, refetch},
    endedMatchId:
      currentMatch?.questions.length === questionIndex ? currentMatch.id : null,
  };
}
