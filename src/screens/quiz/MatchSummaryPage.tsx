import type {ReactNode} from 'react';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SignInPrompt} from '@/components/feedback/SignInPrompt';
import {Screen} from '@/components/layout/Screen';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {useMatchSummary} from '@/hooks/quiz/useMatchSummary';
import type {MatchSummary} from '@/services/quiz/quizTypes';
import {MatchRedirect} from './MatchRedirect';

interface MatchSummaryPageProps {
  matchId: string;
  renderHeader(summary: MatchSummary | undefined): ReactNode;
  skeleton: ReactNode;
  children(summary: MatchSummary): ReactNode;
}

/** The page of an ended match. An active match opens instead, and a guest can see only the device's own. */
export function MatchSummaryPage({
  matchId,
  renderHeader,
  skeleton,
  children: renderContent,
}: MatchSummaryPageProps): ReactNode {
  const query = useMatchSummary(matchId);
  if (useSessionStatus() === 'guest' && !query.data) {
    return <SignInPrompt hasBackButton />;
  }
  return (
    <Screen glowColor="violet">
      {renderHeader(query.data ?? undefined)}
      {query.data?.mode !== 'practice' && <OutdatedTag query={query} />}
      <QueryContent query={query} skeleton={skeleton}>
        {summary =>
          summary ? (
            renderContent(summary)
          ) : (
            <MatchRedirect routeName="Match" matchId={matchId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
