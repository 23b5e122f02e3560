import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Glow} from '../base/Glow';
import type {IconComponent} from '../base/IconComponent';

/** On a shorter screen, the full illustration pushes the action under the tab bar. */
const MIN_FULL_SIZE_SCREEN_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconComponent;
  message: string;
  caption?: string;
  /** The action to take next. */
  children?: ReactNode;
}

/** An icon on a fan of blank posters, one sentence and an action. */
export function EmptyState({
  icon: Icon,
  message,
  caption,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isCompact =
    useScreenLayout().screenHeight < MIN_FULL_SIZE_SCREEN_HEIGHT;
  return (
    <View style={styles.container}>
      <View
        aria-hidden
        style={[styles.illustration, isCompact && styles.compactIllustration]}>
        <View style={[styles.poster, styles.leftPoster]} />
        <View style={[styles.poster, styles.rightPoster]} />
        <Glow color={colors.violet} opacity={0.45} style={styles.glow} />
        <View style={[styles.poster, styles.frontPoster]}>
          <Icon size={42} color={colors.accent} />
        </View>
      </View>
      <AppText variant="section" align="center" style={styles.text}>
        {message}
      </AppText>
      {caption !== undefined && (
        <AppText color="secondaryText" align="center" style={styles.text}>
          {caption}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: {
    width: 220,
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  compactIllustration: {
    marginTop: -52,
    marginBottom: -30,
    transform: [{scale: 0.62}],
  },
  glow: {width: 220, height: 240},
  poster: {
    position: 'absolute',
    width: 90,
    height: 132,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  leftPoster: {
    opacity: 0.8,
    transform: [{translateX: -48}, {translateY: 10}, {rotate: '-12deg'}],
  },
  rightPoster: {
    opacity: 0.8,
    transform: [{translateX: 48}, {translateY: 10}, {rotate: '12deg'}],
  },
  frontPoster: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raisedSurface,
  },
  text: {maxWidth: 300},
  actions: {alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm},
}));
