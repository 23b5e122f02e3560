import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {
  useListColumnCount,
  useScreenLayout,
} from '@/hooks/layout/useScreenLayout';
import {radii, spacing} from '@/styles/tokens';

export const CARD_GAP = 10;

/** Spaces cards evenly between the gutters, in any number of equal columns. */
export const cardColumnStyles = StyleSheet.create({
  container: {marginHorizontal: spacing.gutter - CARD_GAP / 2},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap'},
  card: {flexGrow: 1, marginHorizontal: CARD_GAP / 2, marginBottom: CARD_GAP},
});

export function CardColumnsSkeleton({
  cardHeight,
}: {
  cardHeight: number;
}): ReactNode {
  const columnCount = useListColumnCount();
  const rowCount = Math.floor(useScreenLayout().screenHeight / cardHeight);
  return (
    <View style={[cardColumnStyles.container, cardColumnStyles.wrappingRow]}>
      {Array.from({length: columnCount * rowCount}, (_, index) => (
        <View key={index} style={{width: `${100 / columnCount}%`}}>
          <SkeletonBlock
            height={cardHeight}
            borderRadius={radii.card}
            style={cardColumnStyles.card}
          />
        </View>
      ))}
    </View>
  );
}
