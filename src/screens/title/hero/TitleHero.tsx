import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Poster} from '@/components/titles/Poster';
import {useColors} from '@/styles/theme';
import type {TitleProps} from '../TitleProps';
import {AgeRatingBadge} from './AgeRatingBadge';
import {HeroBackdrop} from './HeroBackdrop';
import {HERO_POSTER_WIDTH, heroStyles} from './heroLayout';
import {ReadersAverage} from './ReadersAverage';
import {useTitleCaption} from './useTitleCaption';

const LONG_NAME_LENGTH = 36;

export function TitleHero({title}: TitleProps): ReactNode {
  const {background} = useColors();
  const caption = useTitleCaption(title);
  return (
    <View>
      <HeroBackdrop title={title} />
      <View style={heroStyles.summary}>
        <View style={[heroStyles.posterFrame, {backgroundColor: background}]}>
          <Poster title={title} width={HERO_POSTER_WIDTH} />
        </View>
        <View style={heroStyles.texts}>
          <AppText
            role="heading"
            variant="headline"
            style={title.name.length > LONG_NAME_LENGTH && styles.longName}>
            {title.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
          <View style={styles.ratings}>
            <AgeRatingBadge ageRating={title.ageRating} />
            <ReadersAverage aggregate={title.ratingAggregate} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  longName: {fontSize: 18, lineHeight: 23},
  ratings: {flexDirection: 'row', alignItems: 'center', gap: 10},
});
