import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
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
  const {isTablet} = useScreenLayout();
  return (
    <View aria-live="polite" style={styles.container}>
      <View
        style={[styles.illustration, isTablet && styles.tabletIllustration]}>
        {illustration}
      </View>
      <AppText
        role="heading"
        variant={isTablet ? 'display' : 'headline'}
        align="center">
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
  tabletIllustration: {
    alignSelf: 'center',
    marginTop: spacing.xl,
    marginBottom: spacing.xxl,
    transform: [{scale: 1.4}],
  },
});
