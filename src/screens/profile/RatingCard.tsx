import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {Poster} from '@/components/titles/Poster';
import {StarRating} from '@/components/titles/StarRating';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {Rating, TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {toDeviceDate} from '@/utils/calendarDates';

const MAX_REVIEW_LINE_COUNT = 6;

interface RatingCardProps {
  title: TitleSummary;
  rating: Rating;
  style: StyleProp<ViewStyle>;
}

export function RatingCard({
  title,
  rating: {stars, review, updatedAt},
  style,
}: RatingCardProps): ReactNode {
  const {t} = useTranslation('rating');
  const openTitle = useOpenTitle();
  const {isLargeText} = useScreenLayout();
  const {formatDate, formatTypeAndYear} = useFormatters();
  const reviewText = review ? (
    <AppText numberOfLines={MAX_REVIEW_LINE_COUNT} style={styles.review}>
      {review}
    </AppText>
  ) : null;
  return (
    <TouchableCard
      label={[title.name, t('stars', {count: stars}), review]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openTitle(title.id)}
      style={[styles.card, style]}>
      <View style={styles.row}>
        <Poster title={title} width={64} />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={2}>
            {title.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatTypeAndYear(title)}
          </AppText>
          <View style={styles.stars}>
            <StarRating stars={stars} />
            <AppText variant="caption" color="secondaryText">
              {formatDate(toDeviceDate(new Date(updatedAt)), {
                day: 'numeric',
                month: 'short',
                year: 'numeric',
              })}
            </AppText>
          </View>
          {!isLargeText && reviewText}
        </View>
      </View>
      {isLargeText && reviewText}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {padding: 12},
  row: {flexDirection: 'row', gap: 14},
  texts: {flex: 1, justifyContent: 'center'},
  stars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 6,
  },
  review: {marginTop: spacing.sm},
});
