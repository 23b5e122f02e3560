import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {Poster, POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {PosterCard} from '@/components/titles/PosterCard';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {createThemedStyles} from '@/styles/theme';
import type {TitleProps} from '../TitleProps';
import {TitleSection} from './TitleSection';

const POSTER_WIDTH = 110;
/** From the top of a numeral's line to its baseline, which is level with the poster's lower edge. */
const NUMERAL_BASELINE = 91;

export function FranchiseSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const navigation = useStackNavigation();
  const posterWidth = useCardWidth(POSTER_WIDTH);
  const numeralTop = posterWidth * POSTER_HEIGHT_RATIO - NUMERAL_BASELINE;
  const {franchise} = title;
  if (franchise === null) {
    return null;
  }
  return (
    <TitleSection
      heading={t('franchise.heading')}
      onSeeAll={() =>
        navigation.push('TitleList', {
          heading: franchise.name,
          franchiseId: franchise.id,
        })
      }>
      <HorizontalList
        data={franchise.titles}
        renderItem={({item, index}) => (
          <View style={styles.entry}>
            <AppText
              variant="display"
              color={item.id === title.id ? 'accent' : 'secondaryText'}
              allowFontScaling={false}
              style={[styles.numeral, {marginTop: numeralTop}]}>
              {index + 1}
            </AppText>
            {item.id === title.id ? (
              <View accessible style={{width: posterWidth}}>
                <Poster
                  title={item}
                  width={posterWidth}
                  style={styles.currentPoster}
                />
                <AppText variant="captionStrong" numberOfLines={2}>
                  {item.name}
                </AppText>
                <AppText variant="caption" color="accent">
                  {t('franchise.current')}
                </AppText>
              </View>
            ) : (
              <PosterCard title={item} width={posterWidth} />
            )}
          </View>
        )}
      />
    </TitleSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: {flexDirection: 'row', alignItems: 'flex-start', paddingRight: 4},
  numeral: {fontSize: 92, lineHeight: 110, letterSpacing: -2},
  currentPoster: {marginBottom: 6, borderWidth: 2, borderColor: colors.accent},
}));
