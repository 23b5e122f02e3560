import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';

/** A page's scroll view, whose end stays clear of the tab bar and the home indicator. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  const {bottomPadding} = useScreenLayout();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottomPadding},
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
