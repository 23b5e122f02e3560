import {BookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import {EyeIcon} from '@solar-icons/react-native/bold/eye';
import {HeartIcon} from '@solar-icons/react-native/bold/heart';
import {StarIcon} from '@solar-icons/react-native/bold/star';
import {BookmarkIcon as BookmarkOutlineIcon} from '@solar-icons/react-native/linear/bookmark';
import {EyeIcon as EyeOutlineIcon} from '@solar-icons/react-native/linear/eye';
import {HeartIcon as HeartOutlineIcon} from '@solar-icons/react-native/linear/heart';
import {StarIcon as StarOutlineIcon} from '@solar-icons/react-native/linear/star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {IconButton} from '@/components/base/IconButton';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useEnqueueWrite} from '@/hooks/store/useWriteQueue';
import {useWatchlistToggle} from '@/hooks/watchlist/useWatchlistToggle';
import {sizes, spacing} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';
import {toTitleSummary} from '@/utils/toTitleSummary';
import type {RatableTitleProps} from '../TitleProps';

const MIN_WIDTH_FOR_FULL_SIZE = 360;

export function TitleActions({title, onRate}: RatableTitleProps): ReactNode {
  const {t} = useTranslation('title');
  const enqueueWrite = useEnqueueWrite();
  const {offers, viewer} = title;
  const {isListed, toggleListed} = useWatchlistToggle(title, {
    streamingServices: offers.subscription,
    hasRentOrBuy: offers.rent.length + offers.buy.length > 0,
  });
  const {contentWidth, isLargeText} = useScreenLayout();
  const isNarrow = !isLargeText && contentWidth < MIN_WIDTH_FOR_FULL_SIZE;
  const buttonSize = isNarrow ? sizes.touchTarget : sizes.button;
  const watchlistIcon = isListed ? BookmarkIcon : BookmarkOutlineIcon;

  function toggleInteraction(field: 'watched' | 'favorite'): void {
    playSelectionHaptic();
    enqueueWrite({
      type: 'interaction',
      title: toTitleSummary(title),
      changes: {[field]: !viewer[field]},
    });
  }

  return (
    <View style={[styles.row, isLargeText && styles.wrappedRow]}>
      <Button
        label={t(isListed ? 'actions.listed' : 'actions.addToWatchlist')}
        variant={isListed ? 'neutral' : 'primary'}
        icon={isNarrow ? undefined : watchlistIcon}
        isCompact={isNarrow}
        onPress={toggleListed}
        style={isLargeText ? styles.fullWidthButton : styles.inlineButton}
      />
      <IconButton
        label={t('actions.watched')}
        role="checkbox"
        aria-checked={viewer.watched}
        icon={viewer.watched ? EyeIcon : EyeOutlineIcon}
        color={viewer.watched ? 'success' : 'text'}
        size={buttonSize}
        onPress={() => toggleInteraction('watched')}
      />
      <IconButton
        label={t('actions.favorite')}
        role="checkbox"
        aria-checked={viewer.favorite}
        icon={viewer.favorite ? HeartIcon : HeartOutlineIcon}
        color={viewer.favorite ? 'pink' : 'text'}
        size={buttonSize}
        onPress={() => toggleInteraction('favorite')}
      />
      <IconButton
        label={t(viewer.rating ? 'actions.editRating' : 'actions.rate')}
        icon={viewer.rating ? StarIcon : StarOutlineIcon}
        color={viewer.rating ? 'star' : 'text'}
        size={buttonSize}
        onPress={() => onRate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappedRow: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  fullWidthButton: {width: '100%'},
  inlineButton: {flex: 1, paddingHorizontal: spacing.sm},
});
