import {StarIcon} from '@solar-icons/react-native/bold/star';
import {StarIcon as StarOutlineIcon} from '@solar-icons/react-native/linear/star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '@/styles/theme';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarProps {
  isFilled: boolean;
  size: number;
}

export function Star({isFilled, size}: StarProps): ReactNode {
  const colors = useColors();
  return isFilled ? (
    <StarIcon size={size} color={colors.star} />
  ) : (
    <StarOutlineIcon size={size} color={colors.secondaryText} />
  );
}

interface StarRatingProps {
  /** From 1 to 5. */
  stars: number;
  size?: number;
}

/** Read-only stars. */
export function StarRating({stars, size = 16}: StarRatingProps): ReactNode {
  const {t} = useTranslation('rating');
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars', {count: stars})}
      style={styles.row}>
      {STAR_VALUES.map(value => (
        <Star key={value} isFilled={value <= stars} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 2}});
