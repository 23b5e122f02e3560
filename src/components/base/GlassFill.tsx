import {BlurView} from 'expo-blur';
import type {ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useColors, useThemeName} from '@/styles/theme';

/** Fills its parent with frosted glass. A rounded parent must clip it. */
export function GlassFill(): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  // expo-blur does not blur on Android without a BlurTargetView.
  if (Platform.OS === 'android') {
    return (
      <View
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.denseGlass}]}
      />
    );
  }
  return (
    <BlurView tint={themeName} intensity={60} style={StyleSheet.absoluteFill}>
      <View
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.glass}]}
      />
    </BlurView>
  );
}
