import {randomUUID} from 'expo-crypto';
import type {Level} from '@/services/api/generated/api';
import {
  selectActivePracticeMatch,
  setPracticeMatch,
} from '@/store/practiceSlice';
import {selectLocale} from '@/store/selectors';
import type {AppThunk} from '@/store/storeTypes';
import {loadPracticePack} from './practicePack';
import type {PracticeMatch} from './quizTypes';
import {selectPracticeQuestions} from './selectPracticeQuestions';

/** Resolves to the unfinished on-device match, starting one if there is none, and the pack's levels. */
export function openPracticeMatch(): AppThunk<
  Promise<{match: PracticeMatch; levels: Level[]}>
> {
  return async (dispatch, getState, {adapters}) => {
    const pack = await loadPracticePack(adapters, selectLocale(getState()));
    const match = selectActivePracticeMatch(getState()) ?? {
      id: randomUUID(),
      questions: selectPracticeQuestions(
        pack.questions,
        getState().practice.seenQuestionIds,
      ),
      practiceXp: pack.practiceXp,
      optionIndexes: [],
      reports: [],
      ending: null,
    };
    dispatch(setPracticeMatch(match));
    return {match, levels: pack.levels};
  };
}
