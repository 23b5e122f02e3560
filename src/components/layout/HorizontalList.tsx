import type {ReactNode} from 'react';
import {FlatList, StyleSheet, type FlatListProps} from 'react-native';
import {spacing} from '@/styles/tokens';

const INITIAL_ITEM_COUNT = 6;

/** A full-width row of up to a few dozen cards that scrolls sideways. */
export function HorizontalList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={INITIAL_ITEM_COUNT}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, gap: spacing.sm},
});
