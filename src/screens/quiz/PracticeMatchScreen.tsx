import type {ReactNode} from 'react';
import {usePracticeMatch} from '@/hooks/quiz/usePracticeMatch';
import {MatchPage} from './match/MatchPage';

export function PracticeMatchScreen(): ReactNode {
  return <MatchPage state={usePracticeMatch()} />;
}
