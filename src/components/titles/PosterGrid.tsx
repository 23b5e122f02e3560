import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGridLayout, useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {splitIntoRows} from '@/utils/splitIntoRows';
import {SkeletonBlock} from '../feedback/Skeleton';
import {VerticalList, type VerticalListProps} from '../layout/VerticalList';
import {POSTER_HEIGHT_RATIO} from './Poster';
import {PosterCard} from './PosterCard';

/** Keeps three columns on a 360-point phone. */
const MIN_POSTER_WIDTH = {phone: 104, tablet: 130};
const SKELETON_ROW_COUNT = 3;

export function usePosterGridLayout(): ReturnType<typeof useGridLayout> {
  const {isTablet} = useScreenLayout();
  return useGridLayout(MIN_POSTER_WIDTH[isTablet ? 'tablet' : 'phone']);
}

interface PosterGridRowProps<Title> {
  titles: Title[];
  getCaption?(title: Title): string | undefined;
  getLabel?(title: Title): string;
}

export function PosterGridRow<Title extends TitleSummary>({
  titles,
  getCaption,
  getLabel,
}: PosterGridRowProps<Title>): ReactNode {
  const {columnWidth} = usePosterGridLayout();
  return (
    <View style={styles.row}>
      {titles.map((title, columnIndex) => (
        <PosterCard
          key={columnIndex}
          title={title}
          width={columnWidth}
          caption={getCaption?.(title)}
          label={getLabel?.(title)}
        />
      ))}
    </View>
  );
}

interface PosterGridProps<Title>
  extends
    PosterGridRowProps<Title>,
    Omit<VerticalListProps<Title[]>, 'data' | 'renderItem'> {
  renderRowHeader?(rowTitles: Title[]): ReactNode;
}

/** A page's virtualized grid of titles. Its headers span the full width. */
export function PosterGrid<Title extends TitleSummary>({
  titles,
  getCaption,
  getLabel,
  renderRowHeader,
  paging,
  ...listProps
}: PosterGridProps<Title>): ReactNode {
  const {columnCount} = usePosterGridLayout();
  return (
    <VerticalList
      data={splitIntoRows(titles, columnCount)}
      renderItem={({item: rowTitles}) => (
        <>
          {renderRowHeader?.(rowTitles)}
          <PosterGridRow
            titles={rowTitles}
            getCaption={getCaption}
            getLabel={getLabel}
          />
        </>
      )}
      paging={paging}
      {...listProps}
    />
  );
}

export function PosterGridSkeleton(): ReactNode {
  const {columnCount, columnWidth} = usePosterGridLayout();
  return (
    <View style={[styles.row, styles.wrapped]}>
      {Array.from({length: columnCount * SKELETON_ROW_COUNT}, (_, index) => (
        <View key={index} style={styles.skeletonCard}>
          <SkeletonBlock
            width={columnWidth}
            height={columnWidth * POSTER_HEIGHT_RATIO}
          />
          <SkeletonBlock width={columnWidth * 0.7} height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 14,
  },
  wrapped: {flexWrap: 'wrap'},
  skeletonCard: {gap: spacing.sm, marginBottom: spacing.md},
});
