import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Poster} from '@/components/titles/Poster';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {RatableTitleProps} from '../TitleProps';
import {AgeRatingBadge} from './AgeRatingBadge';
import {HeroBackdrop} from './HeroBackdrop';
import {HeroSummary} from './HeroSummary';
import {ReadersAverage} from './ReadersAverage';
import {TitleActions} from './TitleActions';
import {UpcomingRelease} from './UpcomingRelease';
import {useTitleCaption} from './useTitleCaption';

const LONG_NAME_LENGTH = 36;

export function TitleHero({title, onRate}: RatableTitleProps): ReactNode {
  const {isTablet} = useScreenLayout();
  const isLongName = !isTablet && title.name.length > LONG_NAME_LENGTH;
  const caption = useTitleCaption(title);
  return (
    <View>
      <HeroBackdrop title={title} />
      <HeroSummary
        renderPoster={width => <Poster title={title} width={width} />}
        actions={
          <>
            <UpcomingRelease date={title.releaseDateBR} />
            <TitleActions title={title} onRate={onRate} />
          </>
        }>
        <AppText
          role="heading"
          variant={isTablet ? 'display' : 'headline'}
          style={isLongName && styles.longName}>
          {title.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
        <ReadersAverage
          aggregate={title.ratingAggregate}
          leading={<AgeRatingBadge ageRating={title.ageRating} />}
        />
      </HeroSummary>
    </View>
  );
}

const styles = StyleSheet.create({
  longName: {fontSize: 18, lineHeight: 23},
});
