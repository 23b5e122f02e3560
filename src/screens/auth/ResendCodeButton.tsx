import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {useSendSignInCode} from '@/hooks/account/useSignIn';
import {useCurrentTimeMs} from '@/hooks/time/useCurrentTime';
import {getErrorMessage} from '@/utils/apiErrors';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onCodeSent(): void;
}

export function ResendCodeButton({
  email,
  onCodeSent,
}: ResendCodeButtonProps): ReactNode {
  const {t} = useTranslation('auth');
  const sendCode = useSendSignInCode();
  const currentTimeMs = useCurrentTimeMs(1000);
  const [sentAtMs, setSentAtMs] = useState(currentTimeMs);
  const remainingSeconds = Math.ceil(
    (sentAtMs + RESEND_DELAY_MS - currentTimeMs) / 1000,
  );

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess: () => {
        setSentAtMs(currentTimeMs);
        onCodeSent();
      },
    });
  }

  return (
    <>
      {remainingSeconds > 0 ? (
        <AppText variant="bodyStrong" color="secondaryText" align="center">
          {t('code.resendCountdown', {seconds: remainingSeconds})}
        </AppText>
      ) : (
        <Button
          label={t('code.resend')}
          variant="secondary"
          isBusy={sendCode.isPending}
          onPress={resendCode}
        />
      )}
      <AppText
        aria-live="polite"
        variant="caption"
        color={sendCode.isError ? 'error' : 'secondaryText'}
        align="center">
        {sendCode.isError
          ? getErrorMessage(sendCode.error)
          : t(sendCode.isSuccess ? 'code.resent' : 'code.spamHint')}
      </AppText>
    </>
  );
}
