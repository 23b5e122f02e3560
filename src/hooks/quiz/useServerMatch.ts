import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {
  quitMatch,
  serveQuestion,
  type AnswerRequest,
  type Match,
} from '@/services/api/generated/api';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';
import type {QueryState} from '@/services/cache/QueryState';
import {
  flushAnswers,
  sendAnswer,
  storeAnswer,
} from '@/services/quiz/pendingAnswers';
import type {MatchSession, QuestionTimer} from '@/services/quiz/quizTypes';
import {pushPendingWrites} from '@/services/sync/synchronizeAccount';
import {toDeviceDate} from '@/utils/calendarDates';
import {useAppDispatch} from '../store/useStore';
import {getMatchQueryKey} from './useMatchSummary';

const ANSWER_RETRY_DELAY_MS = 1500;
/** Serving a question starts its timer, so these queries run only on the player's action. */
export const LIVE_QUERY_OPTIONS = {
  staleTime: 'static',
  gcTime: 0,
  persister: undefined,
} as const;

export interface MatchState {
  sessionQuery: QueryState<MatchSession>;
  /** Set once the match has ended and its last answer has been shown. */
  endedMatchId: string | null;
}

type LiveMatch = Match & {timer: QuestionTimer | null};

function addTimer(match: Match): LiveMatch {
  const deadlineMs = Date.now() + (match.question?.remainingMs ?? 0);
  const durationMs = match.questionTimeoutMs;
  return {
    ...match,
    timer: durationMs === null ? null : {deadlineMs, durationMs},
  };
}

/** Plays a match that the server serves, times and scores. */
export function useServerMatch(matchId: string): MatchState {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const [lastAnswer, setLastAnswer] = useState<AnswerRequest | null>(null);
  const queryKey = ['liveMatch', matchId];

  async function updateMatch(
    sendRequest: (id: string) => Promise<Match>,
  ): Promise<LiveMatch> {
    await dispatch(flushAnswers(matchId));
    const updatedMatch = await sendRequest(matchId);
    if (updatedMatch.result) {
      queryClient.setQueryData(getMatchQueryKey(matchId), updatedMatch);
    }
    return addTimer(updatedMatch);
  }

  const matchQuery = useQuery({
    queryKey,
    queryFn: () => updateMatch(serveQuestion),
    ...LIVE_QUERY_OPTIONS,
  });
  const {data: match, error, isFetching, refetch} = matchQuery;
  const answer =
    lastAnswer?.questionIndex === match?.question?.index ? lastAnswer : null;
  const {data: outcome, failureCount} = useQuery({
    queryKey: [...queryKey, answer],
    queryFn: answer ? () => dispatch(sendAnswer(matchId, answer)) : skipToken,
    retry: true,
    retryDelay: ANSWER_RETRY_DELAY_MS,
    ...LIVE_QUERY_OPTIONS,
  });

  const isAnswerRefused = outcome === null;
  useEffect(() => {
    if (isAnswerRefused) {
      void refetch();
    }
  }, [isAnswerRefused, refetch]);

  // On leaving, the write queue takes over an unsent answer, and other screens reload.
  useEffect(() => {
    return () => {
      void dispatch(pushPendingWrites());
      void queryClient.invalidateQueries({queryKey: [USER_DATA_KEY]});
    };
  }, [dispatch, queryClient]);

  function submitAnswer(
    questionIndex: number,
    optionIndex: number | null,
  ): void {
    const newAnswer = {
      questionIndex,
      optionIndex,
      deviceDate: toDeviceDate(new Date()),
    };
    dispatch(storeAnswer(matchId, newAnswer));
    setLastAnswer(newAnswer);
  }

  async function endMatch(): Promise<boolean> {
    const endedMatch = await updateMatch(quitMatch).catch(() => undefined);
    queryClient.setQueryData(queryKey, endedMatch);
    return endedMatch !== undefined;
  }

  function getFailedRequest(): MatchSession['failedRequest'] {
    if (failureCount > 0) {
      return 'answer';
    }
    return error && 'question';
  }

  const question = match?.question;
  const session: MatchSession | undefined = question
    ? {
        ...match,
        ...(outcome && {
          score: outcome.score,
          rankingStrip: outcome.rankingStrip,
          answerResults: [...match.answerResults, outcome.isCorrect],
        }),
        question,
        answer,
        outcome: outcome ?? null,
        failedRequest: getFailedRequest(),
        isAdvancing: isFetching,
        submitAnswer: optionIndex => submitAnswer(question.index, optionIndex),
        advanceMatch: () => refetch({cancelRefetch: false}),
        quitMatch: endMatch,
      }
    : undefined;

  return {
    sessionQuery: {data: session, error, isFetching, refetch},
    endedMatchId: match?.result ? matchId : null,
  };
}
