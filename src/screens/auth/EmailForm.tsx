import {LetterIcon} from '@solar-icons/react-native/linear/letter';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {TextField} from '@/components/base/TextField';
import {useSendSignInCode} from '@/hooks/account/useSignIn';
import {getErrorMessage} from '@/utils/apiErrors';

const MAX_EMAIL_LENGTH = 254;

export function EmailForm({
  onCodeSent,
}: {
  onCodeSent(email: string): void;
}): ReactNode {
  const {t} = useTranslation('auth');
  const sendCode = useSendSignInCode();
  const [email, setEmail] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitEmail(): void {
    const trimmedEmail = email.trim();
    if (trimmedEmail === '') {
      setErrorMessage(t('emailMissing'));
    } else if (!sendCode.isPending) {
      setErrorMessage(undefined);
      sendCode.mutate(trimmedEmail, {
        onSuccess: () => onCodeSent(trimmedEmail),
        onError: error => setErrorMessage(getErrorMessage(error)),
      });
    }
  }

  return (
    <>
      <TextField
        label={t('email')}
        icon={LetterIcon}
        value={email}
        errorMessage={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={MAX_EMAIL_LENGTH}
        onChangeText={text => {
          setEmail(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('sendCode')}
        isBusy={sendCode.isPending}
        onPress={submitEmail}
      />
    </>
  );
}
