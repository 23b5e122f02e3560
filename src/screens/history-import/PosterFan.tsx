import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Poster} from '@/components/titles/Poster';
import type {TitleSummary} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';

const POSTER_WIDTH = 76;

export function PosterFan({titles}: {titles: TitleSummary[]}): ReactNode {
  const styles = useStyles();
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
            width={POSTER_WIDTH}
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
