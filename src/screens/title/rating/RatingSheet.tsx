import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Sheet} from '@/components/feedback/Sheet';
import {Poster} from '@/components/titles/Poster';
import {useIsKeyboardVisible} from '@/hooks/device/useIsKeyboardVisible';
import {spacing} from '@/styles/tokens';
import {useTitleCaption} from '../hero/useTitleCaption';
import type {TitleProps} from '../TitleProps';
import {RatingFooter} from './RatingFooter';
import {ReviewField} from './ReviewField';
import {StarInput} from './StarInput';
import {useRatingForm} from './useRatingForm';

const CONTENT_HEIGHT = 436;

interface RatingSheetProps extends TitleProps {
  isOpen: boolean;
  onClose(): void;
}

export function RatingSheet({
  title,
  isOpen,
  onClose,
}: RatingSheetProps): ReactNode {
  const {t} = useTranslation('rating');
  const form = useRatingForm(title, onClose);
  const caption = useTitleCaption(title);
  const isKeyboardVisible = useIsKeyboardVisible();
  // The keyboard or a confirmation takes the poster's space, so that the review stays in view.
  const isPosterVisible = !isKeyboardVisible && form.pendingAction === null;

  function requestClose(): void {
    if (form.hasUnsavedReview) {
      form.updateForm({pendingAction: 'discard'});
    } else {
      form.closeForm();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      heading={t('heading')}
      contentHeight={CONTENT_HEIGHT}
      isDismissible={!form.hasUnsavedReview}
      onClose={requestClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {isPosterVisible && (
          <View style={styles.title}>
            <Poster title={title} width={56} />
            <View style={styles.texts}>
              <AppText variant="subtitle" numberOfLines={2}>
                {title.name}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {caption}
              </AppText>
            </View>
          </View>
        )}
        <StarInput
          stars={form.stars}
          hasError={form.hasSubmitted && form.stars === 0}
          onChange={stars => form.updateForm({stars})}
        />
        <ReviewField
          review={form.review}
          onChange={review => form.updateForm({review, pendingAction: null})}
        />
      </ScrollView>
      <RatingFooter form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 14, paddingHorizontal: spacing.gutter},
  title: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
