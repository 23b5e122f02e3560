import {ClapperboardIcon} from '@solar-icons/react-native/bold/clapperboard';
import {TicketIcon} from '@solar-icons/react-native/bold/ticket';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {Gradient} from '@/components/base/Gradient';
import {POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {TitleSummary} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles, useColors} from '@/styles/theme';

const POSTER_SCREEN_FRACTION = 0.16;
const SLOTS = [
  {side: 'left', Icon: TicketIcon, colorName: 'blue'},
  {side: 'right', Icon: ClapperboardIcon, colorName: 'gold'},
] as const;

/** Two tilted posters, over drawn cards that show while there are no images. */
export function PosterPair({titles}: {titles: TitleSummary[]}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const width = useScreenLayout().contentWidth * POSTER_SCREEN_FRACTION;
  const height = width * POSTER_HEIGHT_RATIO;
  return (
    <View aria-hidden style={{width: height, height}}>
      {SLOTS.map(({side, Icon, colorName}, index) => (
        <View key={side} style={[styles.poster, styles[side], {width, height}]}>
          <Gradient
            colors={[
              applyOpacity(colors[colorName], 0.55),
              applyOpacity(colors[colorName], 0),
            ]}
            direction="vertical"
            style={StyleSheet.absoluteFill}
          />
          <Icon size={width / 2} color={colors[colorName]} />
          <RemoteImage
            path={titles[index]?.posterPath ?? null}
            kind="poster"
            width={width}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  poster: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.onWhite,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    overflow: 'hidden',
  },
  left: {left: 0, top: 2, transform: [{rotate: '-10deg'}]},
  right: {right: -4, transform: [{rotate: '8deg'}]},
}));
