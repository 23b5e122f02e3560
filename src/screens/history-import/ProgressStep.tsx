import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {ProgressRing} from '@/components/base/ProgressRing';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useAnimatedFraction} from '@/hooks/animation/useAnimatedFraction';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {getErrorMessage} from '@/utils/apiErrors';
import {StepHeading} from './StepHeading';
import {stepStyles} from './stepStyles';

interface ProgressStepProps {
  sentCount: number;
  totalCount: number;
  error: Error | null;
  onRetry(): void;
}

export function ProgressStep({
  sentCount,
  totalCount,
  error,
  onRetry,
}: ProgressStepProps): ReactNode {
  const {t} = useTranslation('history');
  const {formatNumber} = useFormatters();
  const fraction = totalCount > 0 ? sentCount / totalCount : 1;
  const animatedFraction = useAnimatedFraction(fraction);
  return (
    <ScrollContent contentContainerStyle={stepStyles.centeredColumn}>
      <StepHeading
        illustration={
          <ProgressRing fraction={animatedFraction} size={168} strokeWidth={12}>
            <AppText variant="display" maxFontSizeMultiplier={1.4}>
              {formatNumber(fraction, {style: 'percent'})}
            </AppText>
          </ProgressRing>
        }
        heading={t(error ? 'progress.interrupted' : 'progress.heading')}
        caption={t('progress.caption', {sentCount, count: totalCount})}
      />
      {error && (
        <>
          <AppText role="alert" color="warning" align="center">
            {getErrorMessage(error)}
          </AppText>
          <Button label={t('progress.resume')} onPress={onRetry} />
        </>
      )}
    </ScrollContent>
  );
}
