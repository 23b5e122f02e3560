import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Glow} from '../base/Glow';
import type {IconComponent} from '../base/IconComponent';

const MAX_TEXT_WIDTH = {phone: 300, tablet: 400};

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
  const {isTablet, isShortScreen, isLargeText, fontScale} = useScreenLayout();
  const isCompact = isShortScreen || isLargeText;
  const textStyle = {
    maxWidth: MAX_TEXT_WIDTH[isTablet ? 'tablet' : 'phone'] * fontScale,
  };
  return (
    <View style={styles.container}>
      <View
        aria-hidden
        style={[
          styles.illustration,
          isTablet && !isCompact && styles.tabletIllustration,
          isCompact && styles.compactIllustration,
        ]}>
        <View style={[styles.poster, styles.leftPoster]} />
        <View style={[styles.poster, styles.rightPoster]} />
        <Glow color={colors.violet} opacity={0.45} style={styles.glow} />
        <View style={[styles.poster, styles.frontPoster]}>
          <Icon size={42} color={colors.accent} />
        </View>
      </View>
      <AppText
        variant={isTablet ? 'headline' : 'section'}
        align="center"
        style={textStyle}>
        {message}
      </AppText>
      {caption !== undefined && (
        <AppText color="secondaryText" align="center" style={textStyle}>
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
  tabletIllustration: {
    marginTop: 2 * spacing.xxl,
    marginBottom: spacing.xl,
    transform: [{scale: 1.35}],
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
  actions: {alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm},
}));
