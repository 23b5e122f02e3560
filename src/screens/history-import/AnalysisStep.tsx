import {MagnifierIcon} from '@solar-icons/react-native/bold/magnifier';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useColors} from '@/styles/theme';

export function AnalysisStep({onCancel}: {onCancel(): void}): ReactNode {
  const {t} = useTranslation(['history', 'common']);
  const colors = useColors();
  return (
    <ScrollContent>
      <EmptyState
        icon={MagnifierIcon}
        message={t('analysis.heading')}
        caption={t('analysis.caption')}>
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.accent}
        />
        <Button variant="link" label={t('common:cancel')} onPress={onCancel} />
      </EmptyState>
    </ScrollContent>
  );
}
