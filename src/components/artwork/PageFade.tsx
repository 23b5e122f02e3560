import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {Gradient} from '../base/Gradient';

interface PageFadeProps {
  /** Where the fade begins, from 0 (the top) to 1. */
  start?: number;
}

/** Covers its parent's image so that the lower edge fades into the page. */
export function PageFade({start = 0.4}: PageFadeProps): ReactNode {
  const {background} = useColors();
  return (
    <Gradient
      direction="vertical"
      colors={[
        applyOpacity(background, 0),
        applyOpacity(background, 0.75),
        background,
      ]}
      locations={[start, start + (1 - start) * 0.6, 0.99]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -1,
    left: 0,
    pointerEvents: 'none',
  },
});
