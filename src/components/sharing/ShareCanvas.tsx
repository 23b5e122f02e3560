import type {ComponentRef, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemeContext} from '@/styles/theme';
import {darkColors, spacing} from '@/styles/tokens';
import {Glow} from '../base/Glow';
import {Wordmark} from '../base/Wordmark';

export const CANVAS_WIDTH = 360;
export const CANVAS_HEIGHT = 640;

interface ShareCanvasProps {
  ref?: Ref<ComponentRef<typeof View>>;
  children: ReactNode;
}

/** The page of a shared image. It is dark in both themes. */
export function ShareCanvas({ref, children}: ShareCanvasProps): ReactNode {
  return (
    <ThemeContext value="dark">
      <View ref={ref} collapsable={false} style={styles.canvas}>
        <Glow color={darkColors.violet} opacity={0.5} style={styles.topGlow} />
        <Glow color={darkColors.pink} style={styles.bottomGlow} />
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <Wordmark size={28} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xl,
    backgroundColor: darkColors.background,
    overflow: 'hidden',
  },
  topGlow: {top: -180, left: -140, width: 640, height: 680},
  bottomGlow: {bottom: -260, left: -80, width: 520, height: 480},
});
