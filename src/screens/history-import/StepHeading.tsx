import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {spacing} from '@/styles/tokens';

interface StepHeadingProps {
  illustration: ReactNode;
  heading: string;
  caption: string;
}

export function StepHeading({
  illustration,
  heading,
  caption,
}: StepHeadingProps): ReactNode {
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="headline" align="center">
        {heading}
      </AppText>
      <AppText color="secondaryText" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 6, padding: spacing.sm},
  illustration: {alignItems: 'center', marginBottom: spacing.sm},
});
