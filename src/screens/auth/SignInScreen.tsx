import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PageFade} from '@/components/artwork/PageFade';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Gradient} from '@/components/base/Gradient';
import {Wordmark} from '@/components/base/Wordmark';
import {KeyboardAvoidingContent} from '@/components/layout/KeyboardAvoidingContent';
import {LightStatusBar} from '@/components/layout/LightStatusBar';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {useGuestMode} from '@/hooks/account/useSignIn';
import {useIsKeyboardVisible} from '@/hooks/device/useIsKeyboardVisible';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {RootParamList} from '@/navigation/routeTypes';
import {ThemeContext} from '@/styles/theme';
import {gradients, sizes, spacing} from '@/styles/tokens';
import {EmailForm} from './EmailForm';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<RootParamList, 'SignIn'>): ReactNode {
  const {t} = useTranslation('auth');
  const {enterGuestMode} = useGuestMode();
  const hasSessionExpired = useSessionStatus() === 'expired';
  const isKeyboardVisible = useIsKeyboardVisible();
  const {isTablet} = useScreenLayout();
  return (
    // The collage is dark, so this screen is dark in both themes.
    <ThemeContext value="dark">
      <Screen isFullWidth>
        <LightStatusBar />
        <KeyboardAvoidingContent>
          <ScrollContent bounces={false}>
            <View style={styles.collageArea}>
              <View style={styles.collage}>
                <Image
                  source={require('@/assets/images/sign-in-collage.jpg')}
                  accessibilityLabel=""
                  style={StyleSheet.absoluteFill}
                />
                <Gradient
                  direction="vertical"
                  colors={gradients.statusBarScrim}
                  style={styles.statusBarScrim}
                />
                <PageFade start={0.3} />
              </View>
            </View>
            <View style={[styles.form, isTablet && styles.tabletForm]}>
              <Wordmark size={48} />
              {!isKeyboardVisible && (
                <AppText
                  variant="article"
                  color="secondaryText"
                  style={styles.tagline}>
                  {t('tagline')}
                </AppText>
              )}
              {hasSessionExpired && (
                <AppText role="alert" variant="captionStrong" color="warning">
                  {t('sessionExpired')}
                </AppText>
              )}
              <EmailForm
                onCodeSent={email => navigation.navigate('VerifyCode', {email})}
              />
              <Button
                label={t('continueAsGuest')}
                variant="link"
                onPress={enterGuestMode}
              />
              <AppText
                variant="caption"
                color="secondaryText"
                align="center"
                style={styles.promise}>
                {t('promise')}
              </AppText>
            </View>
          </ScrollContent>
        </KeyboardAvoidingContent>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  collageArea: {flex: 1, minHeight: 90},
  collage: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -spacing.xl,
    left: 0,
  },
  statusBarScrim: {height: 140},
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: 12,
    paddingHorizontal: spacing.lg,
  },
  tabletForm: {paddingBottom: 2 * spacing.xxl},
  tagline: {marginBottom: spacing.sm, lineHeight: 25},
  promise: {marginTop: -spacing.sm},
});
