import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoTitles} from '@/components/browse/NoTitles';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import type {PagingState} from '@/components/feedback/PagingFooter';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {VerticalList} from '@/components/layout/VerticalList';
import {useGridLayout} from '@/hooks/layout/useScreenLayout';
import type {QueryState} from '@/services/cache/QueryState';
import {radii, spacing} from '@/styles/tokens';
import {splitIntoRows} from '@/utils/splitIntoRows';

const SKELETON_ROW_COUNT = 6;

export function GridRow({children}: {children: ReactNode}): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface IndexGridProps<Item> {
  query: QueryState<unknown>;
  paging?: PagingState;
  items: Item[];
  /** The cells widen to fill each row. */
  minCellSize: {width: number; height: number};
  renderCell(item: Item, width: number, itemIndex: number): ReactNode;
}

/** A virtualized grid of tiles or banners, with the states of the query that supplies `items`. */
export function IndexGrid<Item>({
  query,
  paging,
  items,
  minCellSize,
  renderCell,
}: IndexGridProps<Item>): ReactNode {
  const {columnCount, columnWidth} = useGridLayout(minCellSize.width);
  const skeleton = (
    <GridRow>
      {Array.from({length: columnCount * SKELETON_ROW_COUNT}, (_, index) => (
        <SkeletonBlock
          key={index}
          width={columnWidth}
          height={minCellSize.height}
          borderRadius={radii.card}
        />
      ))}
    </GridRow>
  );
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {() => (
        <VerticalList
          data={splitIntoRows(items, columnCount)}
          renderItem={({item: rowItems, index: rowIndex}) => (
            <GridRow>
              {rowItems.map((item, columnIndex) => (
                <Fragment key={columnIndex}>
                  {renderCell(
                    item,
                    columnWidth,
                    rowIndex * columnCount + columnIndex,
                  )}
                </Fragment>
              ))}
            </GridRow>
          )}
          ListHeaderComponent={<OutdatedTag query={query} />}
          ListEmptyComponent={<NoTitles />}
          paging={paging}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
