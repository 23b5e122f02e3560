import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '@/styles/theme';
import {applyOpacity} from '@/styles/colorUtils';
import {radii} from '@/styles/tokens';
import {Gradient} from './Gradient';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 160;

/** The drawing of a switch. The row around it is the control. */
export function SwitchIndicator({isOn}: {isOn: boolean}): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: SLIDE_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View style={styles.track}>
      {isOn && <Gradient style={StyleSheet.absoluteFill} />}
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.secondaryText, 0.45),
    overflow: 'hidden',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onColor,
  },
}));
