import {useEffect} from 'react';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';

interface MatchRedirectProps {
  routeName: 'Match' | 'Result';
  matchId: string;
}

/** Replaces the current screen with the one that fits the match's status. */
export function MatchRedirect({routeName, matchId}: MatchRedirectProps): null {
  const navigation = useStackNavigation();
  useEffect(() => {
    navigation.replace(routeName, {matchId});
  }, [navigation, routeName, matchId]);
  return null;
}
