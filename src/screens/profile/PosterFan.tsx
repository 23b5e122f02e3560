import {EyeIcon} from '@solar-icons/react-native/bold/eye';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Poster, POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TitleSummary} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

const POSTER_TO_CONTENT_WIDTH_RATIO = 0.17;
const VISIBLE_HEIGHT_RATIO = 0.96;
const ICON_SIZE_RATIO = 0.42;
/** Back to front. `side` is -1 at the left and 1 at the right. */
const SLOTS = [
  {titleIndex: 1, side: -1},
  {titleIndex: 2, side: 1},
  {titleIndex: 0, side: 0},
];

/** The first three `titles`, rising from the parent's lower edge. A missing title leaves a blank poster. */
export function PosterFan({titles}: {titles: TitleSummary[]}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const width = Math.round(
    useScreenLayout().contentWidth * POSTER_TO_CONTENT_WIDTH_RATIO,
  );
  const height = width * POSTER_HEIGHT_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.fan, {height: height * VISIBLE_HEIGHT_RATIO}]}>
      {SLOTS.map(({titleIndex, side}) => {
        const title = titles[titleIndex];
        const transform = [
          {translateX: side * width * 0.72},
          {translateY: Math.abs(side) * width * 0.2},
          {rotate: `${side * 11}deg`},
        ];
        return (
          <View
            key={titleIndex}
            style={[styles.slot, {width, height, transform}]}>
            {title && (
              <Poster title={title} width={width} style={styles.poster} />
            )}
            {!title && side === 0 && (
              <EyeIcon size={width * ICON_SIZE_RATIO} color={colors.accent} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fan: {alignItems: 'center', marginTop: 'auto', top: spacing.sm},
  slot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 0 12px ${colors.shadow}`,
  },
  poster: {borderRadius: spacing.sm},
}));
