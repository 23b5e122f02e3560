import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TextField} from '@/components/base/TextField';
import {spacing} from '@/styles/tokens';
import {getReviewLength, MAX_REVIEW_LENGTH} from './reviewLength';

interface ReviewFieldProps {
  review: string;
  onChange(review: string): void;
}

/** The input has no `maxLength`, which would silently cut a pasted text. */
export function ReviewField({review, onChange}: ReviewFieldProps): ReactNode {
  const {t} = useTranslation('rating');
  const length = getReviewLength(review);
  const excessLength = length - MAX_REVIEW_LENGTH;
  return (
    <View>
      <View style={styles.captions}>
        <AppText variant="caption" color="secondaryText" style={styles.privacy}>
          {t('review.privacy')}
        </AppText>
        <AppText
          variant="caption"
          color={excessLength > 0 ? 'error' : 'secondaryText'}>
          {t('review.counter', {length, maxLength: MAX_REVIEW_LENGTH})}
        </AppText>
      </View>
      <TextField
        label={t('review.label')}
        multiline
        value={review}
        onChangeText={onChange}
        errorMessage={
          excessLength > 0
            ? t('review.tooLong', {count: excessLength})
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: 6,
  },
  privacy: {flex: 1},
});
