import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '@/hooks/store/useStore';
import {reloadServerData} from '@/services/sync/reloadServerData';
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
  const [isReloading, setIsReloading] = useState(false);

  // Damaged data would throw again, so the retry first replaces it.
  async function reloadScreen(): Promise<void> {
    setIsReloading(true);
    await dispatch(reloadServerData());
    setIsReloading(false);
    onRetry();
  }

  return (
    <Screen>
      {hasBackButton && <DetailHeader />}
      <EmptyState
        icon={DangerCircleIcon}
        message={t('renderFailed')}
        caption={t('renderFailedCaption')}>
        <Button
          label={t('retry')}
          isBusy={isReloading}
          onPress={reloadScreen}
        />
      </EmptyState>
    </Screen>
  );
}
