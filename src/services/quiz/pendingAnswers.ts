import {
  submitAnswer,
  type AnswerOutcome,
  type AnswerRequest,
} from '@/services/api/generated/api';
import {appendWrite, removeWrite} from '@/store/pendingWritesSlice';
import {selectOwnerId, selectPendingWrites} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {isRefusal} from '@/utils/apiErrors';

// The match sends an answer itself, because it needs the outcome at once. A copy
// waits in the write queue meanwhile, so that a restart loses nothing. The server
// keeps the first answer to a question, so sending both changes nothing.

function getWriteId(matchId: string, {questionIndex}: AnswerRequest): string {
  return `${matchId}/${questionIndex}`;
}

export function storeAnswer(
  matchId: string,
  answer: AnswerRequest,
): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(
      appendWrite({
        type: 'answer',
        matchId,
        answer,
        id: getWriteId(matchId, answer),
        ownerId: selectOwnerId(getState()),
        updatedAt: new Date().toISOString(),
      }),
    );
  };
}

/** Resolves to null when the server refuses the answer, as it does once another device has ended the match. */
export function sendAnswer(
  matchId: string,
  answer: AnswerRequest,
): AppThunk<Promise<AnswerOutcome | null>> {
  return async dispatch => {
    const outcome = await submitAnswer(matchId, answer).catch(error => {
      if (!isRefusal(error)) {
        throw error;
      }
      return null;
    });
    dispatch(removeWrite(getWriteId(matchId, answer)));
    return outcome;
  };
}

/** Sends the match's stored answer, if it has one, so that its question is not asked again. */
export function flushAnswers(matchId: string): AppThunk {
  return async (dispatch, getState) => {
    for (const write of selectPendingWrites(getState())) {
      if (write.type === 'answer' && write.matchId === matchId) {
        await dispatch(sendAnswer(matchId, write.answer));
      }
    }
  };
}
