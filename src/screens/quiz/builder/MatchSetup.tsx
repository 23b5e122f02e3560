import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStartMatch} from '@/hooks/quiz/useStartMatch';
import type {CustomMatchMode} from '@/services/api/generated/api';
import {
  MAX_QUESTION_COUNT,
  MIN_QUESTION_COUNT,
} from '@/services/quiz/questionCountLimits';
import {sizes, spacing} from '@/styles/tokens';
import {FooterFade} from '../FooterFade';
import {ModeSelector} from './ModeSelector';
import {QuestionCountCard} from './QuestionCountCard';

export type QuizScope =
  {genreId: number} | {decade: number} | {titleId: string} | {watched: true};

export interface MatchSettings {
  questionCount: number;
  mode: CustomMatchMode;
}

export interface MatchSettingsProps {
  settings: MatchSettings;
  onSettingsChange(settings: MatchSettings): void;
}

interface MatchSetupProps extends MatchSettingsProps {
  scope: QuizScope | undefined;
  availableCount: number;
  /** The scope's own controls, above the settings. */
  children: ReactNode;
}

export function MatchSetup({
  scope,
  availableCount,
  settings,
  onSettingsChange,
  children,
}: MatchSetupProps): ReactNode {
  const {t} = useTranslation('quiz');
  const {isTablet} = useScreenLayout();
  const {startingMode, startMatch} = useStartMatch('replace');
  const isPlayable =
    scope !== undefined && availableCount >= MIN_QUESTION_COUNT;
  const maxCount = Math.min(MAX_QUESTION_COUNT, availableCount);
  const questionCount = Math.min(settings.questionCount, maxCount);

  return (
    <>
      <ScrollView
        style={isTablet && styles.tabletScrollView}
        contentContainerStyle={styles.content}>
        {children}
        {isPlayable ? (
          <View style={styles.settings}>
            <QuestionCountCard
              count={questionCount}
              maxCount={maxCount}
              onChange={count =>
                onSettingsChange({...settings, questionCount: count})
              }
            />
            <ModeSelector
              selectedMode={settings.mode}
              onSelect={mode => onSettingsChange({...settings, mode})}
            />
          </View>
        ) : (
          <EmptyState
            icon={DangerCircleIcon}
            message={t('builder.notEnough')}
            caption={
              scope && 'watched' in scope
                ? t('builder.notEnoughWatched')
                : t('builder.notEnoughCaption', {minCount: MIN_QUESTION_COUNT})
            }
          />
        )}
      </ScrollView>
      <FooterFade />
      <Button
        label={t('builder.start')}
        disabled={!isPlayable}
        isBusy={startingMode !== null}
        onPress={() =>
          scope &&
          startMatch({
            mode: 'custom',
            scope: {...scope, mode: settings.mode},
            questionCount,
          })
        }
        style={isTablet ? styles.tabletStartButton : styles.startButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.md},
  settings: {gap: 12, marginTop: 12, paddingHorizontal: spacing.gutter},
  startButton: {marginHorizontal: spacing.gutter},
  tabletScrollView: {flexGrow: 0},
  tabletStartButton: {alignSelf: 'center', width: sizes.maxDialogWidth},
});
