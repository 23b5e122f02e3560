import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PageFade} from '@/components/artwork/PageFade';
import {spacing} from '@/styles/tokens';

/** Goes between a scroll view and a fixed footer, and fades the scroll view's last `spacing.md` points. */
export function FooterFade(): ReactNode {
  return (
    <View style={styles.fade}>
      <PageFade start={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {height: spacing.md, marginTop: -spacing.md, pointerEvents: 'none'},
});
