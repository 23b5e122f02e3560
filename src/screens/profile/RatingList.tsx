import type {ReactNode} from 'react';
import {
  cardColumnStyles,
  CardColumnsSkeleton,
} from '@/components/layout/CardColumns';
import {PagedList, type PagedListProps} from '@/components/layout/PagedList';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import type {LibraryItem} from '@/services/api/generated/api';
import {RatingCard} from './RatingCard';

const SKELETON_CARD_HEIGHT = 122;

interface RatingListProps extends Pick<PagedListProps<LibraryItem>, 'query'> {
  items: LibraryItem[];
}

export function RatingList({items, query}: RatingListProps): ReactNode {
  const columnCount = useListColumnCount();
  return (
    <PagedList
      query={query}
      data={items}
      numColumns={columnCount}
      style={cardColumnStyles.container}
      renderItem={({item: {title, rating}}) =>
        rating && (
          <RatingCard
            title={title}
            rating={rating}
            style={cardColumnStyles.card}
          />
        )
      }
    />
  );
}

export function RatingListSkeleton(): ReactNode {
  return <CardColumnsSkeleton cardHeight={SKELETON_CARD_HEIGHT} />;
}
