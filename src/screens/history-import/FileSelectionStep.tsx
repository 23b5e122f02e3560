import {ImportIcon} from '@solar-icons/react-native/bold/import';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Banner} from '@/components/feedback/Banner';
import type {HistoryAnalysisState} from '@/hooks/account/useHistoryImport';
import {getErrorMessage, isRefusal} from '@/utils/apiErrors';
import {ExportInstructions} from './ExportInstructions';
import {ImportIllustration} from './ImportIllustration';
import {StepContent} from './StepContent';
import {StepHeading} from './StepHeading';
import {stepStyles} from './stepStyles';

export function FileSelectionStep({
  state,
}: {
  state: HistoryAnalysisState;
}): ReactNode {
  const {t} = useTranslation(['history', 'common']);
  const {fileErrorReason, requestError} = state;
  const retryAction = {label: t('common:retry'), onPress: state.retryRequest};
  return (
    <StepContent>
      <View style={stepStyles.column}>
        <StepHeading
          illustration={<ImportIllustration />}
          heading={t('selection.heading')}
          caption={t('selection.caption')}
        />
        <Button
          icon={ImportIcon}
          label={t('selection.pickFiles')}
          isBusy={state.isReadingFiles}
          onPress={state.pickFiles}
        />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('selection.limits')}
        </AppText>
      </View>
      {fileErrorReason !== null && (
        <Banner message={t(`fileError.${fileErrorReason}`)} />
      )}
      {requestError && (
        <Banner
          message={getErrorMessage(requestError)}
          action={isRefusal(requestError) ? undefined : retryAction}
        />
      )}
      <ExportInstructions />
    </StepContent>
  );
}
