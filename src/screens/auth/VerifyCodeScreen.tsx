import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {LetterIcon} from '@solar-icons/react-native/linear/letter';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {IconTile} from '@/components/base/IconTile';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {KeyboardAvoidingContent} from '@/components/layout/KeyboardAvoidingContent';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useVerifySignInCode} from '@/hooks/account/useSignIn';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {RootParamList} from '@/navigation/routeTypes';
import {sizes, spacing} from '@/styles/tokens';
import {getErrorMessage, isRefusal} from '@/utils/apiErrors';
import {playErrorHaptic} from '@/utils/haptics';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {ResendCodeButton} from './ResendCodeButton';

export function VerifyCodeScreen({
  route,
}: NativeStackScreenProps<RootParamList, 'VerifyCode'>): ReactNode {
  const {t} = useTranslation('auth');
  const {email} = route.params;
  const verifyCode = useVerifySignInCode(email);
  const [code, setCode] = useState('');
  const {isTablet} = useScreenLayout();

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      onError: error => {
        playErrorHaptic();
        // After a connection failure the code may still be right, so it stays.
        if (isRefusal(error)) {
          setCode('');
        }
      },
    });
  }

  function changeCode(newCode: string): void {
    if (verifyCode.isPending) {
      return;
    }
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <Screen glowColor="violet">
      <DetailHeader />
      <KeyboardAvoidingContent>
        <ScrollContent
          contentContainerStyle={[
            styles.content,
            isTablet && styles.centeredContent,
          ]}>
          {isTablet && (
            <IconTile icon={LetterIcon} iconColor="accent" size={88} />
          )}
          <AppText
            role="heading"
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {t('code.heading')}
          </AppText>
          <AppText color="secondaryText">
            {t('code.instructions')}{' '}
            <AppText variant="bodyStrong">{email}</AppText>
          </AppText>
          <CodeInput
            code={code}
            isInvalid={verifyCode.isError}
            onChange={changeCode}
          />
          {verifyCode.isError && (
            <AppText
              role="alert"
              aria-live="polite"
              variant="caption"
              color="error">
              {getErrorMessage(verifyCode.error)}
            </AppText>
          )}
          <Button
            label={t('code.submit')}
            disabled={code.length < CODE_LENGTH}
            isBusy={verifyCode.isPending}
            onPress={() => submitCode(code)}
          />
          <ResendCodeButton email={email} onCodeSent={() => changeCode('')} />
        </ScrollContent>
      </KeyboardAvoidingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.md,
    padding: spacing.lg,
  },
  centeredContent: {flexGrow: 0.8, justifyContent: 'center'},
});
