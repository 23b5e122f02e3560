import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {useColors} from '@/styles/theme';
import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '@/styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
