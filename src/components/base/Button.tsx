import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, sizes, spacing, type ColorName} from '@/styles/tokens';
import {AppText} from './AppText';
import {Gradient} from './Gradient';
import type {IconComponent} from './IconComponent';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_COLORS = {
  /** The gradient pill: one per screen. */
  primary: 'onColor',
  secondary: 'text',
  /** A bright pill for a card's own action. */
  neutral: 'background',
  /** A white pill over a gradient or artwork. */
  white: 'onWhite',
  destructive: 'onColor',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  variant?: keyof typeof LABEL_COLORS;
  /** Omitted with large text, whose label needs the full width. */
  icon?: IconComponent;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon: Icon,
  isCompact,
  isBusy,
  label,
  style,
  onPress,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const {isLargeText} = useScreenLayout();
  const colorName = LABEL_COLORS[variant];
  const color = useColors()[colorName];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}>
      {variant === 'primary' && <Gradient style={StyleSheet.absoluteFill} />}
      <View style={styles.content}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          Icon &&
          !isLargeText && <Icon size={isCompact ? 16 : 20} color={color} />
        )}
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          color={colorName}
          align="center"
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: 18},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: {flexShrink: 1},
  primary: {},
  secondary: {
    backgroundColor: colors.glass,
    borderWidth: 1,
    borderColor: colors.border,
  },
  neutral: {backgroundColor: colors.text},
  white: {backgroundColor: colors.onColor},
  destructive: {backgroundColor: colors.destructiveFill},
  link: {},
}));
