import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {createThemedStyles, useThemeName} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One invisible text input over six boxes, so that paste and one-time-code autofill work. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactNode {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const themeName = useThemeName();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}>
            <AppText variant="headline" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={themeName}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: {borderColor: colors.accent},
  invalidBox: {borderColor: colors.error},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
