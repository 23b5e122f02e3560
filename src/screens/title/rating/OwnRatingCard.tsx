import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {StarRating} from '@/components/titles/StarRating';
import type {Rating} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';

interface OwnRatingCardProps {
  rating: Rating;
  onPress(): void;
}

export function OwnRatingCard({
  rating: {stars, review},
  onPress,
}: OwnRatingCardProps): ReactNode {
  const {t} = useTranslation('rating');
  return (
    <TouchableCard
      label={joinDetails([t('heading'), t('stars', {count: stars}), review])}
      onPress={() => onPress()}
      style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.heading}>
          {t('heading')}
        </AppText>
        <StarRating stars={stars} size={18} />
      </View>
      {review !== null && (
        <AppText color="secondaryText" numberOfLines={4}>
          {review}
        </AppText>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, marginHorizontal: spacing.gutter, marginBottom: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center'},
  heading: {flex: 1},
});
