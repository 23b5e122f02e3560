import {CloudCrossIcon} from '@solar-icons/react-native/bold/cloud-cross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@/utils/apiErrors';
import {Button} from '../base/Button';
import {EmptyState} from './EmptyState';

interface RetryViewProps {
  error: unknown;
  onRetry(): void;
}

export function RetryView({error, onRetry}: RetryViewProps): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudCrossIcon}
      message={t('loadFailed')}
      caption={getErrorMessage(error)}>
      <Button label={t('retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
