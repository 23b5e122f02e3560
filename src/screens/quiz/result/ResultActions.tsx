import {ShareIcon} from '@solar-icons/react-native/linear/share';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {ShareImageSheet} from '@/components/sharing/ShareImageSheet';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useStartMatch} from '@/hooks/quiz/useStartMatch';
import type {MatchSummary} from '@/services/quiz/quizTypes';
import {sizes, spacing} from '@/styles/tokens';
import {ResultShareCard} from './ResultShareCard';

export function ResultActions({summary}: {summary: MatchSummary}): ReactNode {
  const {t} = useTranslation('quiz');
  const navigation = useStackNavigation();
  const {bottomPadding} = useScreenLayout();
  const {startingMode, startMatch} = useStartMatch('replace');
  const [isShareOpen, setIsShareOpen] = useState(false);
  const {id: matchId, mode, scope, questionCount} = summary;

  function replayMatch(): void {
    if (mode === 'practice') {
      navigation.replace('PracticeMatch');
    } else if (mode !== 'custom') {
      startMatch({mode});
    } else if (scope) {
      startMatch({mode, scope, questionCount});
    }
  }

  return (
    <View style={[styles.actions, {paddingBottom: bottomPadding}]}>
      <Button
        label={t('result.share')}
        icon={ShareIcon}
        onPress={() => setIsShareOpen(true)}
      />
      <View style={styles.links}>
        {summary.review.length > 0 && (
          <Button
            label={t('result.review')}
            variant="link"
            onPress={() => navigation.navigate('AnswerReview', {matchId})}
            style={styles.link}
          />
        )}
        {mode !== 'daily' && (
          <Button
            label={t('result.playAgain')}
            variant="link"
            isBusy={startingMode !== null}
            onPress={replayMatch}
            style={styles.link}
          />
        )}
      </View>
      <ShareImageSheet
        isOpen={isShareOpen}
        onClose={() => setIsShareOpen(false)}>
        <ResultShareCard summary={summary} />
      </ShareImageSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    paddingHorizontal: spacing.gutter,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  link: {paddingHorizontal: spacing.sm},
});
