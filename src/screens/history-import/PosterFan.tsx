import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Poster} from '@/components/titles/Poster';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TitleSummary} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';

const MAX_POSTER_WIDTH = 76;
/** Keeps the import button above the tab bar on a short phone. */
const POSTER_SCREEN_FRACTION = 0.082;

export function PosterFan({titles}: {titles: TitleSummary[]}): ReactNode {
  const styles = useStyles();
  const {screenHeight} = useScreenLayout();
  const width = Math.min(
    screenHeight * POSTER_SCREEN_FRACTION,
    MAX_POSTER_WIDTH,
  );
  return (
    <View style={styles.fan}>
      {titles.map((title, index) => {
        const offset = index - (titles.length - 1) / 2;
        const placement = {
          zIndex: titles.length - Math.ceil(Math.abs(offset)),
          transform: [
            {translateY: 3 * offset ** 2},
            {rotate: `${6 * offset}deg`},
          ],
        };
        return (
          <Poster
            key={title.id}
            title={title}
            width={width}
            style={[styles.poster, placement]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fan: {flexDirection: 'row', paddingBottom: 14},
  poster: {
    marginHorizontal: -12,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
