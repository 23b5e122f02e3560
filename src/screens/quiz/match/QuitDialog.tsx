import {usePreventRemove} from '@react-navigation/native';
import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import {PauseCircleIcon} from '@solar-icons/react-native/bold/pause-circle';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@/components/feedback/ConfirmDialog';
import {useShowToast} from '@/hooks/feedback/useShowToast';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {MatchSession} from '@/services/quiz/quizTypes';

interface QuitDialogProps {
  session: MatchSession;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** Also opens for Android's back button and the iOS back swipe. */
export function QuitDialog({
  session,
  isOpen,
  onOpenChange,
}: QuitDialogProps): ReactNode {
  const {t} = useTranslation('quiz');
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const [status, setStatus] = useState<'playing' | 'quitting' | 'paused'>(
    'playing',
  );
  const action = session.mode === 'daily' ? 'pause' : 'quit';

  usePreventRemove(status !== 'paused', () => onOpenChange(true));

  useEffect(() => {
    if (status === 'paused') {
      navigation.goBack();
    }
  }, [status, navigation]);

  async function quitMatch(): Promise<void> {
    setStatus('quitting');
    if (!(await session.quitMatch())) {
      showToast({tone: 'error', message: t('match.quitFailed')});
      setStatus('paused');
    }
  }

  return (
    <ConfirmDialog
      isOpen={isOpen && status !== 'paused'}
      icon={action === 'pause' ? PauseCircleIcon : DangerCircleIcon}
      heading={t(`match.${action}.heading`)}
      message={t(`match.${action}.message`)}
      confirmLabel={t(`match.${action}.confirm`)}
      cancelLabel={t('match.keepPlaying')}
      isDestructive={action === 'quit'}
      isBusy={status === 'quitting'}
      onConfirm={action === 'pause' ? () => setStatus('paused') : quitMatch}
      onCancel={() => onOpenChange(false)}
    />
  );
}
