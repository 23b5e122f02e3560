import {GhostIcon} from '@solar-icons/react-native/bold/ghost';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/base/Avatar';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii} from '@/styles/tokens';

interface PlayerAvatarProps {
  /** Null for a deleted account. */
  displayName: string | null;
  size: number;
}

export function PlayerAvatar({
  displayName,
  size,
}: PlayerAvatarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (displayName !== null) {
    return <Avatar name={displayName} size={size} />;
  }
  return (
    <View aria-hidden style={[styles.anonymous, {padding: size / 4}]}>
      <GhostIcon size={size / 2} color={colors.secondaryText} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  anonymous: {borderRadius: radii.pill, backgroundColor: colors.border},
}));
