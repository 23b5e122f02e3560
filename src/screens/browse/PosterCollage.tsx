import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {EdgeFade} from '@/components/artwork/EdgeFade';
import {PageFade} from '@/components/artwork/PageFade';
import {Poster} from '@/components/titles/Poster';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';

const POSTER_WIDTH = 104;
const ROW_INDEXES = [0, 1, 2];

/** Tilted columns of posters that fill the parent and fade into the page. A short list repeats. */
export function PosterCollage({titles}: {titles: TitleSummary[]}): ReactNode {
  const {contentWidth, topPadding} = useScreenLayout();
  const posterWidth = useCardWidth(POSTER_WIDTH);
  const columnCount = Math.ceil(contentWidth / posterWidth);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.collage]}>
      <View style={styles.columns}>
        {Array.from({length: columnCount}, (_, columnIndex) => (
          <View
            key={columnIndex}
            style={[
              styles.column,
              columnIndex % 2 === 1 && styles.offsetColumn,
            ]}>
            {ROW_INDEXES.map(rowIndex => {
              const title =
                titles[
                  (columnIndex * ROW_INDEXES.length + rowIndex) % titles.length
                ];
              return (
                title && (
                  <Poster key={rowIndex} title={title} width={posterWidth} />
                )
              );
            })}
          </View>
        ))}
      </View>
      <EdgeFade edge="top" length={2 * topPadding} />
      <PageFade />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {alignItems: 'center', overflow: 'hidden'},
  columns: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: -130,
    transform: [{rotate: '-8deg'}],
  },
  column: {gap: spacing.sm},
  offsetColumn: {marginTop: spacing.xxl},
});
