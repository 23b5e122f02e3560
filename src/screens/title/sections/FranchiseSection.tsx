import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {Poster} from '@/components/titles/Poster';
import {PosterCard} from '@/components/titles/PosterCard';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {createThemedStyles} from '@/styles/theme';
import type {TitleProps} from '../TitleProps';
import {TitleSection} from './TitleSection';

const POSTER_WIDTH = 110;

export function FranchiseSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const navigation = useStackNavigation();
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
              style={styles.numeral}>
              {index + 1}
            </AppText>
            {item.id === title.id ? (
              <View accessible style={styles.currentCard}>
                <Poster
                  title={item}
                  width={POSTER_WIDTH}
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
              <PosterCard title={item} width={POSTER_WIDTH} />
            )}
          </View>
        )}
      />
    </TitleSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: {flexDirection: 'row', alignItems: 'flex-start', paddingRight: 4},
  numeral: {
    marginTop: 74,

    fontSize: 92,
    lineHeight: 110,
    letterSpacing: -2,
  },
  currentCard: {width: POSTER_WIDTH},
  currentPoster: {marginBottom: 6, borderWidth: 2, borderColor: colors.accent},
}));
