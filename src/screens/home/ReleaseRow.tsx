import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useDeviceDate} from '@/hooks/time/useCurrentTime';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {DateTile, TILE_WIDTH} from './DateTile';
import type {ReleaseGroup} from './groupReleases';
import {getReleaseCardHeight, ReleaseCard} from './ReleaseCard';

const COLUMN_GAP = 12;
const SKELETON_ROW_COUNT = 4;

function useReleaseCardWidth(cardCount: number): number {
  const rowWidth = useScreenLayout().contentWidth - 2 * spacing.gutter;
  return Math.floor((rowWidth - TILE_WIDTH) / cardCount) - COLUMN_GAP;
}

/** Releases beside the week's timeline, which has one tile per day. */
export function ReleaseRow({
  group: {date, isFirstOfDay, titles},
}: {
  group: ReleaseGroup;
}): ReactNode {
  const styles = useStyles();
  const cardWidth = useReleaseCardWidth(titles.length);
  const today = useDeviceDate();
  return (
    <View style={styles.row}>
      <View style={styles.timeline}>
        <View style={styles.line} />
        {isFirstOfDay && date !== null && (
          <DateTile
            date={date}
            overline="weekday"
            isHighlighted={date === today}
          />
        )}
      </View>
      {titles.map((title, columnIndex) => (
        <ReleaseCard key={columnIndex} title={title} width={cardWidth} />
      ))}
    </View>
  );
}

export function ReleaseRowsSkeleton(): ReactNode {
  const styles = useStyles();
  const cardWidth = useReleaseCardWidth(1);
  return Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock width={TILE_WIDTH} height={TILE_WIDTH} />
      <SkeletonBlock
        width={cardWidth}
        height={getReleaseCardHeight(cardWidth)}
        borderRadius={radii.card}
      />
    </View>
  ));
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  timeline: {width: TILE_WIDTH, alignItems: 'center'},
  line: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: 2,
    backgroundColor: colors.border,
  },
}));
