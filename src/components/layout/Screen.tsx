import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import type {ColorName} from '@/styles/tokens';
import {Glow} from '../base/Glow';

interface ScreenProps {
  /** Tints the top of the page. */
  glowColor?: ColorName;
  /** Drawn edge to edge, behind the content. */
  background?: ReactNode;
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The page: the theme's background, with content centered on a tablet. It adds no padding. */
export function Screen({
  glowColor,
  background,
  isFullWidth,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {contentWidth} = useScreenLayout();
  return (
    <View style={styles.page}>
      {glowColor && <Glow color={colors[glowColor]} style={styles.glow} />}
      {background}
      <View style={[styles.content, !isFullWidth && {maxWidth: contentWidth}]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  glow: {top: -260, left: '-25%', width: '150%', height: 560},
  content: {flex: 1, width: '100%'},
}));
