import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useListColumnCount} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import {OwnRatingCard} from '../rating/OwnRatingCard';
import type {RatableTitleProps} from '../TitleProps';
import {OffersSection} from './OffersSection';
import {OverviewSection} from './OverviewSection';
import {TitleSection} from './TitleSection';

/** The offers and the overview, side by side where they fit. */
export function SummarySection({title, onRate}: RatableTitleProps): ReactNode {
  const {t} = useTranslation('title');
  const isWide = useListColumnCount() > 1;
  const offers = <OffersSection title={title} />;
  const overview = <OverviewSection title={title} />;
  const {rating} = title.viewer;
  const ownRating = rating && (
    <OwnRatingCard rating={rating} onPress={onRate} />
  );
  return isWide ? (
    <View style={styles.row}>
      <View style={styles.column}>
        <TitleSection heading={t('overview')}>{overview}</TitleSection>
      </View>
      <View style={styles.column}>
        {offers}
        {ownRating}
      </View>
    </View>
  ) : (
    <View style={styles.stack}>
      {offers}
      {overview}
      {ownRating}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1, gap: 6},
  stack: {gap: spacing.sm},
});
