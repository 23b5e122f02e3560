import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AnswerRequest, QuestionReport} from '@/services/api/generated/api';
import type {PracticeEnding, PracticeMatch} from '@/services/quiz/quizTypes';
import {clearAccount} from './sessionSlice';

/** Two packs' worth, so that a new pack's questions do not displace the current one's. */
const MAX_SEEN_QUESTION_COUNT = 1000;

interface PracticeState {
  /** The latest on-device match, active or ended. */
  match: PracticeMatch | null;
  /** Least recently answered first. */
  seenQuestionIds: string[];
}

const initialState: PracticeState = {match: null, seenQuestionIds: []};

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    setPracticeMatch: (
      state,
      {payload: match}: PayloadAction<PracticeMatch>,
    ) => {
      state.match = match;
    },
    /** The first answer to a question is final. */
    recordPracticeAnswer: (
      state,
      {payload: {questionIndex, optionIndex}}: PayloadAction<AnswerRequest>,
    ) => {
      const questionId = state.match?.questions[questionIndex]?.id;
      if (questionId && state.match?.optionIndexes.length === questionIndex) {
        state.match.optionIndexes.push(optionIndex);
        state.seenQuestionIds = [
          ...state.seenQuestionIds.filter(id => id !== questionId),
          questionId,
        ].slice(-MAX_SEEN_QUESTION_COUNT);
      }
    },
    recordPracticeReport: (
      {match},
      {payload: report}: PayloadAction<QuestionReport>,
    ) => {
      match?.reports.push(report);
    },
    recordPracticeEnding: (
      {match},
      {payload: ending}: PayloadAction<PracticeEnding>,
    ) => {
      if (match) {
        match.ending = ending;
      }
    },
  },
  extraReducers: builder => builder.addCase(clearAccount, () => initialState),
  selectors: {
    selectActivePracticeMatch: ({match}) => (match?.ending ? null : match),
    selectPracticeMatch: ({match}, matchId: string | undefined) =>
      match?.id === matchId ? match : null,
  },
});

export const {
  setPracticeMatch,
  recordPracticeAnswer,
  recordPracticeReport,
  recordPracticeEnding,
} = practiceSlice.actions;
export const {selectActivePracticeMatch, selectPracticeMatch} =
  practiceSlice.selectors;
