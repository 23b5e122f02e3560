import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {Touchable, type TouchableProps} from './Touchable';

export function Card({style, ...viewProps}: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function TouchableCard({
  style,
  ...touchableProps
}: TouchableProps): ReactNode {
  return <Touchable style={[useStyles().card, style]} {...touchableProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
