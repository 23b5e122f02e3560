import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useHistoryAnalysis} from '@/hooks/account/useHistoryImport';
import {sizes} from '@/styles/tokens';
import {AmbiguityStep} from './AmbiguityStep';
import {AnalysisStep} from './AnalysisStep';
import {FileSelectionStep} from './FileSelectionStep';
import {UploadSteps} from './UploadSteps';

function CurrentStep(): ReactNode {
  const state = useHistoryAnalysis();
  const {analysis, discardFiles} = state;
  if (state.isRequestPending) {
    return <AnalysisStep onCancel={discardFiles} />;
  }
  if (!analysis) {
    return <FileSelectionStep state={state} />;
  }
  if (analysis.status === 'ambiguous') {
    return (
      <AmbiguityStep
        ambiguity={analysis}
        onAnswer={answer => state.answerAmbiguity(analysis.fileIndex, answer)}
        onCancel={discardFiles}
      />
    );
  }
  return <UploadSteps preview={analysis} onRestart={discardFiles} />;
}

export function HistoryImportScreen(): ReactNode {
  const {t} = useTranslation('history');
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('heading')} />
      <View style={styles.step}>
        <CurrentStep />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
  },
});
