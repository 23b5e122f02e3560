import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {Poster} from '@/components/titles/Poster';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import {useWatchlistToggle} from '@/hooks/watchlist/useWatchlistToggle';
import type {WatchlistItem} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import type {IsoDate} from '@/utils/calendarDates';
import {joinDetails} from '@/utils/joinDetails';
import {ItemAvailability} from './ItemAvailability';
import {SwipeToRemove, type SwipeState} from './SwipeToRemove';
import {useItemStatus} from './useItemStatus';

export const POSTER_WIDTH = {phone: 64, tablet: 92};
const REMOVE_ACTION = 'remove';

interface WatchlistItemRowProps extends SwipeState {
  item: WatchlistItem;
  today: IsoDate;
}

export function WatchlistItemRow({
  item,
  today,
  isSwiped,
  onSwipeChange,
}: WatchlistItemRowProps): ReactNode {
  const {t} = useTranslation('watchlist');
  const {formatRuntime, formatTitleType} = useFormatters();
  const openTitle = useOpenTitle();
  const {isTablet, isLargeText} = useScreenLayout();
  const {title, streamingServices, hasRentOrBuy} = item;
  const {toggleListed} = useWatchlistToggle(title, {
    streamingServices,
    hasRentOrBuy,
  });
  const status = useItemStatus(item, today);
  const details = joinDetails([
    formatTitleType(title),
    title.year,
    title.type === 'movie' && formatRuntime(title.runtimeMinutes ?? 0),
  ]);

  function removeTitle(): void {
    onSwipeChange(false);
    toggleListed();
  }

  return (
    <SwipeToRemove
      isSwiped={isSwiped}
      onSwipeChange={onSwipeChange}
      onRemove={removeTitle}>
      <Touchable
        label={[title.name, details, ...status.labelParts].join(', ')}
        accessibilityActions={[{name: REMOVE_ACTION, label: t('remove')}]}
        onAccessibilityAction={({nativeEvent}) => {
          if (nativeEvent.actionName === REMOVE_ACTION) {
            removeTitle();
          }
        }}
        onPress={isSwiped ? undefined : () => openTitle(title.id)}
        style={[styles.row, isLargeText && styles.largeTextRow]}>
        <Poster
          title={title}
          width={POSTER_WIDTH[isTablet ? 'tablet' : 'phone']}
        />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={isLargeText ? 4 : 2}>
            {title.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
          <ItemAvailability item={item} status={status} />
        </View>
      </Touchable>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  largeTextRow: {alignItems: 'flex-start', paddingVertical: 14},
  texts: {flex: 1},
});
