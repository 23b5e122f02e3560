import type {PlayHub, UnfinishedMatch} from '@/services/api/generated/api';
import {useStackNavigation} from '../navigation/useStackNavigation';
import {useActivePracticeMatch} from './usePracticeMatch';

export interface ResumableMatch extends Pick<
  UnfinishedMatch,
  'id' | 'mode' | 'answeredCount' | 'questionCount'
> {
  openMatch(): void;
}

/** The server's unfinished match, then the device's. Today's daily quiz is omitted: it has its own card. */
export function useResumableMatches(
  serverState: Pick<PlayHub, 'unfinishedMatch' | 'dailyQuiz'> | undefined,
): ResumableMatch[] {
  const navigation = useStackNavigation();
  const practiceMatch = useActivePracticeMatch();
  const serverMatch = serverState?.unfinishedMatch;
  const matches: ResumableMatch[] = [];

  if (serverMatch && serverMatch.id !== serverState.dailyQuiz.matchId) {
    matches.push({
      ...serverMatch,
      openMatch: () => navigation.navigate('Match', {matchId: serverMatch.id}),
    });
  }
  if (practiceMatch) {
    matches.push({
      id: practiceMatch.id,
      mode: 'practice',
      answeredCount: practiceMatch.optionIndexes.length,
      questionCount: practiceMatch.questions.length,
      openMatch: () => navigation.navigate('PracticeMatch'),
    });
  }
  return matches;
}
