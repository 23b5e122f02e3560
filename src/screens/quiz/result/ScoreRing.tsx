import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SharedValue} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import {ProgressRing} from '@/components/base/ProgressRing';

interface ScoreRingProps {
  fraction: SharedValue<number>;
  correctCount: number;
  questionCount: number;
  size: number;
}

export function ScoreRing({
  fraction,
  correctCount,
  questionCount,
  size,
}: ScoreRingProps): ReactNode {
  const {t} = useTranslation('quiz');
  return (
    <ProgressRing fraction={fraction} size={size} strokeWidth={size * 0.08}>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{fontSize: size * 0.33, lineHeight: size * 0.38}}>
        {correctCount}
      </AppText>
      <AppText color="secondaryText" allowFontScaling={false}>
        {t('result.outOf', {questionCount})}
      </AppText>
    </ProgressRing>
  );
}
