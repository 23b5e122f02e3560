import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '@/hooks/useStore';
import {clearServerData} from '@/services/session/clearServerData';
import {synchronizeAccount} from '@/services/sync/synchronizeAccount';
import {Button} from '../base/Button';
import {DetailHeader} from '../layout/DetailHeader';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';

interface ErrorFallbackProps {
  hasBackButton: boolean;
  onRetry(): void;
}

/** Replaces a screen that threw while rendering. */
export function ErrorFallback({
  hasBackButton,
  onRetry,
}: ErrorFallbackProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  // A damaged cache entry would throw again, so the retry starts without the cache.
  async function reloadScreen(): Promise<void> {
    await dispatch(clearServerData());
    onRetry();
    await dispatch(synchronizeAccount());
  }

  return (
    <Screen>
      {hasBackButton && <DetailHeader />}
      <EmptyState
        icon={DangerCircleIcon}
        message={t('renderFailed')}
        caption={t('renderFailedCaption')}>
        <Button label={t('retry')} onPress={reloadScreen} />
      </EmptyState>
    </Screen>
  );
}
