import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {sizes, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';

interface TabHeaderProps {
  heading: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** The large heading of a tab's first screen. It includes the status bar's padding. */
export function TabHeader({heading, children}: TabHeaderProps): ReactNode {
  const {topPadding} = useScreenLayout();
  return (
    <View style={[styles.header, {marginTop: topPadding}]}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.heading}>
        {heading}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  heading: {flex: 1},
});
