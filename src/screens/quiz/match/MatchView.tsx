import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '@/components/feedback/Banner';
import {useIsForeground} from '@/hooks/device/useIsForeground';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {MatchSession} from '@/services/quiz/quizTypes';
import {ReportSheet} from '../ReportSheet';
import {FeedbackPanel} from './FeedbackPanel';
import {LiveRanking} from './LiveRanking';
import {MatchHeader} from './MatchHeader';
import {QuestionView} from './QuestionView';
import {QuitDialog} from './QuitDialog';

/** Long enough to read the correct answer. */
const TIMEOUT_ADVANCE_DELAY_MS = 3000;

export function MatchView({session}: {session: MatchSession}): ReactNode {
  const {t} = useTranslation('quiz');
  const {bottomPadding} = useScreenLayout();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const [isQuitOpen, setIsQuitOpen] = useState(false);
  const [reportedIndex, setReportedIndex] = useState<number | null>(null);
  const {question, outcome, rankingStrip, failedRequest} = session;

  // The next question's timer must not start while the player cannot see it.
  const isVisible =
    isForeground && isFocused && !isQuitOpen && reportedIndex === null;
  const shouldAdvance = outcome?.optionIndex === null && isVisible;
  const advanceMatch = useEffectEvent(() => session.advanceMatch());
  useEffect(() => {
    if (shouldAdvance) {
      const timer = setTimeout(() => advanceMatch(), TIMEOUT_ADVANCE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [shouldAdvance]);

  return (
    <>
      <MatchHeader session={session} onQuit={() => setIsQuitOpen(true)} />
      <QuestionView key={question.index} session={session} />
      {failedRequest && (
        <Banner message={t(`match.failedRequest.${failedRequest}`)} />
      )}
      {outcome ? (
        <FeedbackPanel
          session={session}
          outcome={outcome}
          onReport={() => setReportedIndex(question.index)}
        />
      ) : (
        <View style={{paddingBottom: bottomPadding}}>
          {rankingStrip && !failedRequest && (
            <LiveRanking strip={rankingStrip} />
          )}
        </View>
      )}
      <QuitDialog
        session={session}
        isOpen={isQuitOpen}
        onOpenChange={setIsQuitOpen}
      />
      <ReportSheet
        matchId={session.id}
        questionIndex={reportedIndex}
        onClose={() => setReportedIndex(null)}
      />
    </>
  );
}
