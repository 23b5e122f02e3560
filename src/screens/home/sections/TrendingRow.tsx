import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';
import {Touchable} from '@/components/base/Touchable';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {Poster} from '@/components/titles/Poster';
import {ROW_POSTER_WIDTH} from '@/components/titles/PosterRow';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import {useColors} from '@/styles/theme';
import {fonts} from '@/styles/tokens';
import type {HomeProps} from '../HomeProps';

const TITLE_COUNT = 10;
/** Narrower than other rows' posters, so that the third numeral shows on a phone. */
const PHONE_POSTER_WIDTH = 114;
const NUMERAL_HEIGHT = 100;
const NUMERAL_FONT_SIZE = 120;
const DIGIT_WIDTH = 84;
/** Inter's "1" is narrower than its other digits. */
const DIGIT_ONE_WIDTH = 54;
const OUTLINE_WIDTH = 6;
const POSTER_OVERLAP = 30;

/** An outline in the page's color separates the numeral from any poster. `Text` cannot draw one. */
function RankNumeral({rank}: {rank: number}): ReactNode {
  const colors = useColors();
  const width = [...String(rank)].reduce(
    (sum, digit) => sum + (digit === '1' ? DIGIT_ONE_WIDTH : DIGIT_WIDTH),
    0,
  );
  const textProps = {
    x: width,
    y: NUMERAL_HEIGHT - OUTLINE_WIDTH,
    textAnchor: 'end',
    fontFamily: fonts.extraBold,
    fontSize: NUMERAL_FONT_SIZE,
  } as const;
  return (
    <View aria-hidden style={styles.numeral}>
      <Svg width={width} height={NUMERAL_HEIGHT}>
        <SvgText
          {...textProps}
          stroke={colors.background}
          strokeWidth={OUTLINE_WIDTH}
          strokeLinejoin="round">
          {rank}
        </SvgText>
        <SvgText {...textProps} fill={colors.text}>
          {rank}
        </SvgText>
      </Svg>
    </View>
  );
}

export function TrendingRow({home}: HomeProps): ReactNode {
  const {t} = useTranslation('home');
  const openTitle = useOpenTitle();
  const {isTablet} = useScreenLayout();
  const posterWidth = useCardWidth(
    isTablet ? ROW_POSTER_WIDTH : PHONE_POSTER_WIDTH,
  );
  return (
    <HorizontalList
      data={home.trending.slice(0, TITLE_COUNT)}
      keyExtractor={title => title.id}
      renderItem={({item: title, index}) => (
        <Touchable
          label={t('trendingRank', {rank: index + 1, name: title.name})}
          onPress={() => openTitle(title.id)}
          style={styles.item}>
          <RankNumeral rank={index + 1} />
          <Poster title={title} width={posterWidth} style={styles.poster} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center'},
  // Keeps the name on a missing poster's tile clear of the numeral.
  poster: {paddingLeft: POSTER_OVERLAP - OUTLINE_WIDTH},
  numeral: {zIndex: 1, marginRight: -POSTER_OVERLAP, pointerEvents: 'none'},
});
