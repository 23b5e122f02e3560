import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {useColors} from '@/styles/theme';
import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '@/styles/tokens';

/** Headings grow less, as the system's own do, so that a long word fits a phone's width. */
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  headline: 1.65,
};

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
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
