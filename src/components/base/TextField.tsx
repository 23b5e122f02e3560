import {useState, type ComponentRef, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createThemedStyles, useColors, useThemeName} from '@/styles/theme';
import {
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '@/styles/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './IconComponent';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** What a screen reader announces, and the default placeholder. */
  label: string;
  icon?: IconComponent;
  errorMessage?: string;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  icon: Icon,
  errorMessage,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View
        style={[
          styles.field,
          isFocused && styles.focusedField,
          Boolean(errorMessage) && styles.invalidField,
        ]}>
        {Icon && <Icon size={20} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.violet}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="error"
          style={styles.error}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: {borderColor: colors.accent},
  invalidField: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multilineInput: {
    height: 120,
    paddingVertical: 14,
    paddingRight: 12,
    textAlignVertical: 'top',
  },
  error: {marginTop: 6, marginHorizontal: spacing.md},
}));
