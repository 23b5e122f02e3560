import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {PagedList, type PagedListProps} from '@/components/layout/PagedList';
import type {LibraryItem} from '@/services/api/generated/api';
import {radii, spacing} from '@/styles/tokens';
import {RatingCard} from './RatingCard';

const SKELETON_CARD_COUNT = 5;

interface RatingListProps extends Pick<PagedListProps<LibraryItem>, 'query'> {
  items: LibraryItem[];
}

export function RatingList({items, query}: RatingListProps): ReactNode {
  return (
    <PagedList
      query={query}
      data={items}
      renderItem={({item: {title, rating}}) =>
        rating && (
          <RatingCard title={title} rating={rating} style={styles.card} />
        )
      }
    />
  );
}

export function RatingListSkeleton(): ReactNode {
  return Array.from({length: SKELETON_CARD_COUNT}, (_, index) => (
    <SkeletonBlock
      key={index}
      height={122}
      borderRadius={radii.card}
      style={styles.card}
    />
  ));
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, marginBottom: 10},
});
