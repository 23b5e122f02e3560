import {BookmarkIcon as BoldBookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import {BookmarkIcon} from '@solar-icons/react-native/linear/bookmark';
import {MutedIcon} from '@solar-icons/react-native/linear/muted';
import {VolumeLoudIcon} from '@solar-icons/react-native/linear/volume-loud';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {IconButton} from '@/components/base/IconButton';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import {useWatchlistToggle} from '@/hooks/watchlist/useWatchlistToggle';
import {MAX_BAR_FONT_SCALE, spacing} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';
import {joinDetails} from '@/utils/joinDetails';
import type {Slide} from './slides';

const MAX_GENRE_COUNT = 2;

interface SlideDetailsProps {
  slide: Slide;
  /** False while the slide shows only its backdrop. */
  hasVideo: boolean;
  isMuted: boolean;
  onMutedChange(isMuted: boolean): void;
}

/** Each text has one line, so that the page does not shift when the slide changes. */
export function SlideDetails({
  slide: {title, genres, youtubeKey},
  hasVideo,
  isMuted,
  onMutedChange,
}: SlideDetailsProps): ReactNode {
  const {t} = useTranslation('home');
  const openTitle = useOpenTitle();
  const {isTablet, isLargeText} = useScreenLayout();
  const {formatTitleType} = useFormatters();
  const {isListed, toggleListed} = useWatchlistToggle(title);
  const genreNames = genres
    .slice(0, isLargeText ? 1 : MAX_GENRE_COUNT)
    .map(({name}) => name);

  function toggleMuted(): void {
    playSelectionHaptic();
    onMutedChange(!isMuted);
  }

  return (
    <View style={styles.details}>
      <AppText
        role="heading"
        variant={isTablet ? 'display' : 'headline'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        align="center"
        numberOfLines={1}>
        {title.name}
      </AppText>
      <AppText variant="caption" align="center" numberOfLines={1}>
        {joinDetails([
          hasVideo ? t('feed.trailer') : formatTitleType(title),
          joinDetails(genreNames) || title.year,
        ])}
      </AppText>
      <View style={styles.actions}>
        {youtubeKey !== null && (
          <IconButton
            icon={isMuted ? MutedIcon : VolumeLoudIcon}
            label={t(isMuted ? 'feed.unmute' : 'feed.mute')}
            disabled={!hasVideo}
            onPress={toggleMuted}
          />
        )}
        <Button
          label={t('feed.whereToWatch')}
          onPress={() => openTitle(title.id)}
          style={styles.mainAction}
        />
        <IconButton
          icon={isListed ? BoldBookmarkIcon : BookmarkIcon}
          color={isListed ? 'accent' : 'text'}
          label={t(isListed ? 'feed.removeFromList' : 'feed.addToList', {
            name: title.name,
          })}
          onPress={toggleListed}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {gap: 2, paddingTop: 14, paddingHorizontal: spacing.gutter},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginTop: 10,
  },
  mainAction: {flexShrink: 1, minWidth: 180},
});
