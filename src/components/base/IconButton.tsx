import type {ReactNode} from 'react';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, sizes, type ColorName} from '@/styles/tokens';
import type {IconComponent} from './IconComponent';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon: Icon,
  color = 'text',
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      style={[styles.button, {width: size, height: size}, style]}
      {...touchableProps}>
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
}));
