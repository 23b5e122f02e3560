import type {DailyQuiz} from '@/services/api/generated/api';
import {useStackNavigation} from '../navigation/useStackNavigation';
import {useStartMatch} from './useStartMatch';

interface DailyQuizOpener {
  isOpening: boolean;
  /** Starts today's quiz, continues it or shows its result. */
  openDailyQuiz(): void;
}

/** @param dailyQuiz When it is unknown or has ended, the server finds or creates today's attempt. */
export function useOpenDailyQuiz(
  dailyQuiz: DailyQuiz | undefined,
): DailyQuizOpener {
  const navigation = useStackNavigation();
  const {startingMode, startMatch} = useStartMatch();

  function openDailyQuiz(): void {
    if (dailyQuiz?.matchId && Date.now() < Date.parse(dailyQuiz.endsAt)) {
      navigation.navigate(dailyQuiz.state === 'finished' ? 'Result' : 'Match', {
        matchId: dailyQuiz.matchId,
      });
    } else {
      startMatch({mode: 'daily'});
    }
  }

  return {isOpening: startingMode !== null, openDailyQuiz};
}
